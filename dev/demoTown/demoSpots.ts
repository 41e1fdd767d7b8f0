import { getDemoCoordinates } from './townSettings';

export const DEMO_SPOTS = [
  { name: '中央公園 時計台', radiusM: 100, ...getDemoCoordinates(0, 40) },
  { name: 'まちの図書館', radiusM: 100, ...getDemoCoordinates(-310, 160) },
  { name: '八幡神社', radiusM: 100, ...getDemoCoordinates(420, 560) },
  { name: 'かぎの森駅 足湯ひろば', radiusM: 100, ...getDemoCoordinates(1_020, -560) },
  { name: '川端の水車小屋', radiusM: 150, ...getDemoCoordinates(-960, -800) },
  { name: '星見の丘 展望台', radiusM: 200, ...getDemoCoordinates(-640, 1_300) },
];
