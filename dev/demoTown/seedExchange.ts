import { exchangeItemSchema, type ExchangeItem } from '@contract/exchange';

import { callAdmin, createRecord } from '../client/admin';
import { callFunction } from '../client/callables';
import { setDemoClock, type DemoTown } from './demoTown';

type DemoItem = Omit<ExchangeItem, 'id' | 'imageUrl'> & { imageName: string };

const TOWN_HALL_PICKUP =
  '町役場1階 まちづくり課の窓口で、受け取り番号を見せてください。\n平日 8:30〜17:15';

const ITEMS: DemoItem[] = [
  {
    kind: 'goods',
    name: 'まちかぎトートバッグ',
    description: '厚手の帆布でできた、A4が入るバッグです。毎日のお買い物にどうぞ。',
    pricePoints: 400,
    stock: 48,
    instructions: TOWN_HALL_PICKUP,
    imageName: 'tote-bag',
  },
  {
    kind: 'goods',
    name: 'かぎの森産 こしひかり 2kg',
    description: '山の湧き水で育った、今年のお米です。お渡しの前日に精米します。',
    pricePoints: 1_200,
    stock: 4,
    instructions: TOWN_HALL_PICKUP,
    imageName: 'rice',
  },
  {
    kind: 'goods',
    name: '青葉台のりんごジャム',
    description: '完熟りんごと砂糖だけで煮つめました。',
    pricePoints: 450,
    stock: 0,
    instructions: TOWN_HALL_PICKUP,
    imageName: 'apple-jam',
  },
  {
    kind: 'exchange',
    name: '星見の湯 入浴券',
    description: '日帰り温泉 星見の湯で、大人おひとりが1回入浴できます。',
    pricePoints: 600,
    stock: null,
    instructions: TOWN_HALL_PICKUP,
    imageName: 'hot-spring',
  },
  {
    kind: 'exchange',
    name: '町営バス 回数券（11枚）',
    description: '町営バスのすべての路線で使えます。有効期限はありません。',
    pricePoints: 1_000,
    stock: 120,
    instructions: TOWN_HALL_PICKUP,
    imageName: 'town-bus',
  },
  {
    kind: 'support',
    name: '図書館に絵本をおくる',
    description: 'まちの図書館に、子どもたちの新しい絵本をそろえます。',
    pricePoints: 100,
    stock: null,
    instructions: 'ご寄付ありがとうございます。届いた絵本は、図書館の入口でご紹介します。',
    imageName: 'picture-books',
  },
  {
    kind: 'support',
    name: '川端の桜並木を守る',
    description: '樹齢60年の桜の手入れと、苗木の植えかえに使います。',
    pricePoints: 500,
    stock: null,
    instructions: 'ご寄付ありがとうございます。春になったら、ぜひ桜を見にいらしてください。',
    imageName: 'cherry-tree',
  },
];

const REGULAR_ORDERS = [
  { itemName: 'まちかぎトートバッグ', time: '15:40', isHandedOver: true },
  { itemName: '図書館に絵本をおくる', time: '16:05', isHandedOver: false },
  { itemName: '星見の湯 入浴券', time: '16:10', isHandedOver: false },
];

export async function seedExchange({ townOperator, regular, mediaUrl }: DemoTown): Promise<void> {
  await setDemoClock(-30, '09:00');
  const items: ExchangeItem[] = [];
  for (const { imageName, ...fields } of ITEMS) {
    const imageUrl = `${mediaUrl}/${imageName}.png`;
    const record = await createRecord(townOperator, '/v1/exchange-items', { ...fields, imageUrl });
    items.push(exchangeItemSchema.parse(record));
  }

  for (const { itemName, time, isHandedOver } of REGULAR_ORDERS) {
    const item = items.find(({ name }) => name === itemName);
    if (!item) throw new Error(`The demo town has no item with name=${itemName}`);
    await setDemoClock(-1, time);
    const { order } = await callFunction(regular, 'createExchange', {
      itemId: item.id,
      pricePoints: item.pricePoints,
      idempotencyKey: crypto.randomUUID(),
    });
    if (isHandedOver) {
      await setDemoClock(-1, '16:00');
      await callAdmin(townOperator, 'POST', `/v1/orders/${order.pickupCode}/handover`);
    }
  }
}
