export default `
  CREATE TABLE inventory (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    ingredientCode TEXT,
    location TEXT NOT NULL CHECK (location IN ('fridge', 'freezer', 'pantry')),
    quantity REAL NOT NULL CHECK (quantity >= 0),
    unit TEXT NOT NULL,
    initialQuantity REAL NOT NULL,
    expiresOn TEXT,
    expiryEstimated BOOLEAN NOT NULL,
    openedOn TEXT,
    remind BOOLEAN NOT NULL,
    source TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE announcements (
    id TEXT PRIMARY KEY,
    itemId TEXT NOT NULL,
    expiresOn TEXT NOT NULL,
    at INTEGER NOT NULL,
    notificationId TEXT NOT NULL,
    seen BOOLEAN NOT NULL
  );

  CREATE TABLE habits (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    ingredientCode TEXT,
    corrected BOOLEAN NOT NULL,
    location TEXT NOT NULL,
    uses INTEGER NOT NULL
  );

  CREATE TABLE shopping (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    ingredientCode TEXT,
    section TEXT NOT NULL,
    needs JSON NOT NULL,
    stocked JSON,
    bought BOOLEAN NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE meals (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    slot TEXT NOT NULL,
    title TEXT NOT NULL,
    recipeId TEXT,
    photoPath TEXT,
    kcal REAL,
    eatenAt TEXT NOT NULL
  );

  CREATE TABLE plan (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    slot TEXT NOT NULL,
    recipeId TEXT NOT NULL
  );

  CREATE TABLE weights (
    id TEXT PRIMARY KEY,
    kg REAL NOT NULL,
    measuredAt TEXT NOT NULL,
    source TEXT NOT NULL
  );

  CREATE TABLE recipes (
    id TEXT PRIMARY KEY,
    language TEXT NOT NULL,
    recipe JSON NOT NULL,
    cachedAt TEXT NOT NULL
  );

  CREATE TABLE suggestions (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    slot TEXT NOT NULL,
    mood TEXT,
    recipeIds JSON NOT NULL
  );

  CREATE TABLE likes (id TEXT PRIMARY KEY, value REAL NOT NULL);

  CREATE TABLE settings (id TEXT PRIMARY KEY, value JSON NOT NULL);
`;
