const app = (label, glyph, color) => ({
  packageName: `example.${label.toLowerCase().replaceAll(' ', '')}`,
  label,
  glyph,
  color,
});

export const APPS = {
  chat: app('Natter', 'chat_bubble', '#2E7D32'),
  shop: app('Trolley', 'shopping_cart', '#D84315'),
  mail: app('Pigeonhole', 'mail', '#1565C0'),
  bank: app('Acorn Bank', 'account_balance', '#5D4037'),
  player: app('Humdrum', 'headphones', '#6A1B9A'),
  clock: app('Early Bird', 'alarm', '#37474F'),
  social: app('Gaggle', 'groups', '#C2185B'),
  news: app('Town Crier', 'article', '#283593'),
  work: app('Deskmate', 'work', '#00838F'),
  game: app('Pebble Pop', 'extension', '#B26A00'),
  food: app('Forkful', 'restaurant', '#C62828'),
  weather: app('Brolly', 'cloud', '#0277BD'),
};

/** Posts from a sample app, under a new key unless one is given. */
export const postFrom = (phone, {packageName}, fields) =>
  phone.post({key: crypto.randomUUID(), packageName, ...fields});
