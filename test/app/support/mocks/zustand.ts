// Records each store so that a test can reset it, as zustand's testing guide advises.
const zustand = jest.requireActual('zustand');

export const stores = new Set();

function create(createState) {
  // The curried form, `create<State>()(createState)`.
  if (!createState) return create;
  const store = zustand.create(createState);
  stores.add(store);
  return store;
}

export const zustandMock = { ...zustand, create };
