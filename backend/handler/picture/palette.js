export const CRUST = '#d58f42';
export const CRUMB = '#f8dfa6';
export const FRIED = '#eaae52';
export const RICE = '#fdf8ea';
export const YOLK = '#ffd04d';
