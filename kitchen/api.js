// The API's shapes. Not part of index.js: the rules load without zod.
import { z } from 'zod';
import {
  ALLERGENS,
  DIETS,
  EXPIRY_BANDS,
  LIMITS,
  MOODS,
  QUANTITY_BANDS,
  SECTIONS,
  SLOTS,
} from './terms.js';

const code = z.string().regex(/^[a-z][a-z0-9_]{0,63}$/, 'Expected an ingredient code');
const orNull = (schema) => schema.nullable().default(null);

export const suggestionsRequest = z.strictObject({
  ingredients: z
    .array(z.strictObject({ code, quantity: z.enum(QUANTITY_BANDS), expiry: z.enum(EXPIRY_BANDS) }))
    .max(LIMITS.foodsPerRequest),
  slots: z.array(z.enum(SLOTS)).min(1).max(SLOTS.length),
  mood: orNull(z.enum(MOODS)),
  diet: z.enum(DIETS).default('none'),
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).default([]),
  dislikes: z.array(code).max(LIMITS.foodsPerRequest).default([]),
  maxMissing: orNull(z.int().min(0)),
  page: z.int().min(0).default(0),
});

export const searchRequest = z.strictObject({
  q: z.string().max(LIMITS.queryLength),
  mode: z.enum(['ingredient', 'category']).default('ingredient'),
});

export const receiptRequest = z.strictObject({ image: z.string().min(1) });

// Replies are read leniently where that is safe, so that an older app outlives a newer server.
const recipe = z.object({
  id: z.string().min(1),
  title: z.string().min(1),
  category: z.string(),
  cuisine: z.string(),
  imageUrl: orNull(z.string()),
  ingredients: z
    .array(
      z.object({
        name: z.string(),
        measure: z.string(),
        code: z.string(),
        amount: orNull(z.number().positive()),
        unit: orNull(z.string()),
        optional: z.boolean().default(false),
      }),
    )
    .min(1),
  instructions: z.string().default(''),
  allergens: z.array(z.string()),
  notFor: z.array(z.string()).default([]),
  kcalPerServing: orNull(z.number()),
  servings: orNull(z.int().positive()),
  minutes: orNull(z.number().positive()),
  slots: z.array(z.string()).default([]),
  moods: z.array(z.string()).default([]),
});

export const suggestionsReply = z.object({
  slots: z.partialRecord(z.enum(SLOTS), z.array(recipe)),
});

export const searchReply = z.object({
  recipes: z.array(recipe.extend({ relevance: z.number().default(0) })),
  nearSpellings: z.array(z.string()).default([]),
});

export const receiptReply = z.object({
  lines: z.array(
    z.object({
      text: z.string(),
      name: z.string().nullable(),
      code: orNull(z.string()),
      price: z.number().nullable(),
      category: z.enum(SECTIONS),
      suggestedDays: z.int().nullable(),
    }),
  ),
  purchasedOn: orNull(z.iso.date()),
  isPartial: z.boolean().default(false),
});
