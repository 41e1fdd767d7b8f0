import type { Genre } from '@contract/shops';
import * as z from 'zod';

import { createRecord } from '../client/admin';
import type { TokenHolder } from '../client/http';
import { getDemoCoordinates } from './townSettings';

type ShopRow = [name: string, genre: Genre, hours: string, eastM: number, northM: number];

const SHOPS_BY_AREA: Record<string, ShopRow[]> = {
  本町: [
    ['和菓子 さくら堂', 'grocery', '9:00〜18:00', 40, 60],
    ['喫茶 こもれび', 'restaurant', '7:30〜17:00', -90, 110],
    ['麺処 いちばん星', 'restaurant', '11:00〜21:00', 160, -40],
    ['本町書店', 'retail', '10:00〜20:00', -150, -70],
    ['ヘアサロン なぎ', 'beauty', '9:00〜19:00', 230, 150],
    ['花のみどり屋', 'retail', '9:30〜18:30', 10, -170],
    ['とうふ工房 しらゆき', 'grocery', '7:00〜17:00', -240, 30],
    ['本町くすり堂', 'health', '9:00〜19:00', 110, 240],
    ['時計台写真館', 'service', '10:00〜18:00', -40, 220],
    ['定食 まんぷく亭', 'restaurant', '11:00〜14:30', 290, -150],
  ],
  駅前: [
    ['ラーメン 麦の穂', 'restaurant', '11:00〜22:00', 980, -520],
    ['ベーカリー 朝焼け', 'grocery', '6:30〜18:00', 1080, -430],
    ['駅前マルシェ', 'grocery', '9:00〜21:00', 890, -640],
    ['サイクルショップ 風見鶏', 'retail', '10:00〜19:00', 1190, -610],
    ['クリーニング しろくま', 'service', '8:00〜19:00', 830, -400],
    ['居酒屋 ほろよい横丁', 'restaurant', '17:00〜23:00', 1040, -730],
    ['ステーションホテル かぎの森', 'lodging', '受付 15:00〜23:00', 1230, -470],
    ['めがねの瞳堂', 'retail', '10:00〜19:00', 950, -300],
    ['Cafe Platform', 'restaurant', '7:00〜19:00', 1130, -540],
  ],
  川端: [
    ['うなぎ 川せみ', 'restaurant', '11:30〜20:00', -880, -620],
    ['川端青果', 'grocery', '8:00〜18:00', -760, -480],
    ['理容 せせらぎ', 'beauty', '8:30〜18:30', -1010, -500],
    ['やなぎ整骨院', 'health', '9:00〜19:30', -700, -730],
    ['釣具のあゆ屋', 'retail', '5:00〜18:00', -1120, -760],
    ['水車小屋のパン屋', 'grocery', '8:00〜16:00', -930, -880],
    ['川端カヌー教室', 'leisure', '9:00〜16:00', -1230, -610],
  ],
  湯の里: [
    ['日帰り温泉 星見の湯', 'leisure', '10:00〜21:30', -620, 1240],
    ['旅館 やまびこ荘', 'lodging', '受付 15:00〜21:00', -790, 1380],
    ['手打ちそば 霧の里', 'restaurant', '11:00〜15:00', -480, 1110],
    ['温泉まんじゅう ゆげ屋', 'grocery', '8:30〜17:30', -560, 1400],
    ['みやげ処 かぎや', 'retail', '9:00〜18:00', -720, 1130],
    ['もみほぐし ほっこり庵', 'health', '12:00〜21:00', -400, 1310],
    ['陶芸工房 つちのね', 'leisure', '10:00〜17:00', -900, 1210],
  ],
  青葉台: [
    ['農産物直売所 あおば', 'grocery', '8:00〜17:00', 820, 960],
    ['洋食 どんぐり', 'restaurant', '11:00〜20:30', 960, 1090],
    ['青葉台薬局', 'health', '9:00〜18:00', 700, 1120],
    ['美容室 ひだまり', 'beauty', '9:00〜18:00', 1090, 920],
    ['まちの電器 あかり', 'service', '9:00〜19:00', 880, 800],
    ['ケーキ工房 いちごの丘', 'grocery', '10:00〜19:00', 1150, 1180],
    ['かぎの森タクシー', 'other', '6:00〜24:00', 640, 860],
  ],
};

const demoShopSchema = z.object({ id: z.string(), name: z.string(), qrToken: z.string() });
export type DemoShop = z.infer<typeof demoShopSchema>;

export async function seedShops(townOperator: TokenHolder): Promise<DemoShop[]> {
  const shops: DemoShop[] = [];
  for (const [area, rows] of Object.entries(SHOPS_BY_AREA)) {
    for (const [index, [name, genre, hours, eastM, northM]] of rows.entries()) {
      const address = `かぎの森町${area}${(index % 3) + 1}丁目${index * 2 + 3}`;
      const fields = { name, genre, area, address, hours, ...getDemoCoordinates(eastM, northM) };
      shops.push(demoShopSchema.parse(await createRecord(townOperator, '/v1/shops', fields)));
    }
  }
  return shops;
}
