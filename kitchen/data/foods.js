import bakery from './foods/bakery.js';
import baking from './foods/baking.js';
import cheese from './foods/cheese.js';
import dairy from './foods/dairy.js';
import deli from './foods/deli.js';
import desserts from './foods/desserts.js';
import drinks from './foods/drinks.js';
import fruit from './foods/fruit.js';
import grains from './foods/grains.js';
import herbs from './foods/herbs.js';
import household from './foods/household.js';
import leafyGreens from './foods/leafyGreens.js';
import meat from './foods/meat.js';
import mushrooms from './foods/mushrooms.js';
import noodles from './foods/noodles.js';
import nutsAndSeeds from './foods/nutsAndSeeds.js';
import oils from './foods/oils.js';
import preserves from './foods/preserves.js';
import pulses from './foods/pulses.js';
import ready from './foods/ready.js';
import sauces from './foods/sauces.js';
import seafood from './foods/seafood.js';
import snacks from './foods/snacks.js';
import spices from './foods/spices.js';
import vegetables from './foods/vegetables.js';

/** The foods of each file. */
export const foodGroups = {
  bakery,
  baking,
  cheese,
  dairy,
  deli,
  desserts,
  drinks,
  fruit,
  grains,
  herbs,
  household,
  leafyGreens,
  meat,
  mushrooms,
  noodles,
  nutsAndSeeds,
  oils,
  preserves,
  pulses,
  ready,
  sauces,
  seafood,
  snacks,
  spices,
  vegetables,
};

export default Object.assign({}, ...Object.values(foodGroups));
