import { LIMITS } from '@meal-planner/kitchen';
import { receiptReply, searchReply, suggestionsReply } from '@meal-planner/kitchen/api.js';
import { create } from 'axios';
import Constants from 'expo-constants';

const DEFAULT_PORT = 4100;

// A built app is told the address. In development the backend is on the machine that serves the
// bundle, and in a browser on the page's own origin.
const backendAddress = () => {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, '');
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return host ? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_PORT}` : '';
};

const http = create({ timeout: LIMITS.replyMs });

/** Gives `{ ok: true, data }`, or `{ ok: false, status }` with no status when nothing usable came. */
const call = async (schema, language, request) => {
  try {
    const headers = { 'Accept-Language': language };
    const { data } = await http.request({ baseURL: backendAddress(), headers, ...request });
    return { ok: true, data: schema.parse(data) };
  } catch (error) {
    return { ok: false, status: error.response?.status };
  }
};

export const requestSuggestions = (data, language, signal) =>
  call(suggestionsReply, language, { method: 'post', url: '/suggestions', data, signal });

export const requestSearch = (params, language, signal) =>
  call(searchReply, language, { url: '/search', params, signal });

export const requestReceipt = (image, language, { signal, onUploadProgress }) =>
  call(receiptReply, language, {
    method: 'post',
    url: '/receipts/parse',
    data: { image },
    signal,
    onUploadProgress,
  });

/** Where a recipe's picture is. Only our own backend is ever asked for one. */
export const pictureAddress = ({ imageUrl }) =>
  /^\/\w/.test(imageUrl ?? '') ? backendAddress() + imageUrl : null;
