/** Sky colours run from top to horizon, hill colours from far to near. */
export const NIGHT_PALETTE = {
  sky: ['#0B1238', '#4660D0'],
  sun: '#EBE3D2',
  hills: ['#2A40A8', '#1C2B77', '#121A48'],
};

export const HORSE_PALETTES = [
  { sky: ['#35528F', '#F0B584'], sun: '#FBEBCB', hills: ['#7C7FA6', '#4A5688', '#262F53'] },
  { sky: ['#1F5F73', '#CFE6D0'], sun: '#FFF7DC', hills: ['#6FA393', '#3C766C', '#1F4746'] },
  { sky: ['#4A2F6B', '#F2A3A0'], sun: '#FFE9D6', hills: ['#9A6A9B', '#654678', '#382A50'] },
  { sky: ['#7A3B2E', '#F6C77B'], sun: '#FFF3D1', hills: ['#B9794D', '#84503A', '#4A2E29'] },
  { sky: ['#2C5BA8', '#D5E6F7'], sun: '#FFFFFF', hills: ['#9DB7DA', '#5F82B4', '#2F4A78'] },
];
