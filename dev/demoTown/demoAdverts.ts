export const ADVERT_DURATION_SECONDS = 8;

/** Each clip is dev/media/<id>.mp4. */
export const DEMO_ADVERTS = [
  { id: 'advert-sweets', sponsorName: '和菓子 さくら堂' },
  { id: 'advert-cafe', sponsorName: '喫茶 こもれび' },
  { id: 'advert-hot-spring', sponsorName: '日帰り温泉 星見の湯' },
];
