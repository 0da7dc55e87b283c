import { once } from 'node:events';
import { createServer } from 'node:http';

const dish = (id, title, allergens, codes) => ({
  id,
  title,
  category: 'Breakfast',
  cuisine: 'French',
  ingredients: codes.map((code) => ({ name: code, measure: '100g', code })),
  allergens,
  kcalPerServing: 320,
});

// Only the fields that every server must send.
const RECIPES = [
  dish('r101', 'Spinach Omelette', ['egg'], ['spinach', 'egg', 'salt']),
  dish('r102', 'Peanut Noodles', ['peanuts'], ['rice_noodles', 'peanut_butter', 'lime']),
  dish('r103', 'Tomato Rice', [], ['rice', 'tomato', 'onion']),
  dish('r104', 'Thai Cucumber Salad', ['fish'], ['cucumber', 'fish_sauce', 'lime']),
];
const FIXED = { slots: { breakfast: RECIPES, lunch: RECIPES, dinner: RECIPES }, recipes: RECIPES };

const ANSWERS = {
  fixed: (response) => response.end(JSON.stringify(FIXED)),
  refusing: (response) =>
    response.writeHead(500).end('{"error":{"code":"internal","message":"No"}}'),
  nonsense: (response) => response.end('{"slots":{"lunch":[{"id":7}]}}'),
  silent: () => {},
};

/** A backend that filters nothing. Set its `manner`: 'fixed', 'refusing', 'nonsense' or 'silent'. */
export const startStandInServer = async () => {
  const standIn = { manner: 'fixed' };
  const server = createServer((request, response) => {
    response.setHeader('content-type', 'application/json');
    response.setHeader('access-control-allow-origin', '*');
    ANSWERS[standIn.manner](response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(standIn, {
    origin: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  });
};
