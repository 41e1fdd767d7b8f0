import { callAdmin, createRecord } from '../client/admin';
import { payShop, type Member } from '../client/members';
import { getDemoShop, setDemoClock, type DemoTown } from './demoTown';

/** `amount` is the yen spent for a purchase, and points for an event or a payment. */
type Activity = [
  dayOffset: number,
  time: string,
  kind: 'purchase' | 'event' | 'payment',
  name: string,
  amount: number,
];

const MEMBER_ACTIVITIES: Activity[] = [
  [-9, '10:05', 'event', '河川敷の清掃ボランティア', 500],
  [-6, '15:20', 'purchase', '駅前マルシェ', 4_200],
  [-4, '11:45', 'payment', '喫茶 こもれび', 80],
  [-2, '17:10', 'purchase', '本町くすり堂', 3_800],
];

const REGULAR_ACTIVITIES: Activity[] = [
  [-40, '09:30', 'event', 'くらし応援ポイント', 10_000],
  [-38, '14:10', 'purchase', 'まちの電器 あかり', 128_000],
  [-35, '12:15', 'payment', '手打ちそば 霧の里', 1_100],
  [-33, '10:00', 'event', '健康づくり教室', 300],
  [-30, '16:40', 'purchase', '駅前マルシェ', 5_400],
  [-27, '08:20', 'payment', 'ベーカリー 朝焼け', 460],
  [-24, '13:30', 'event', '見守りボランティア', 2_000],
  [-21, '11:05', 'purchase', 'めがねの瞳堂', 32_000],
  [-18, '18:25', 'payment', '日帰り温泉 星見の湯', 700],
  [-14, '10:45', 'purchase', '農産物直売所 あおば', 2_600],
  [-9, '10:10', 'event', '河川敷の清掃ボランティア', 500],
  [-9, '12:30', 'payment', '定食 まんぷく亭', 850],
  [-5, '15:00', 'purchase', '旅館 やまびこ荘', 46_000],
  [-3, '09:50', 'event', '防災訓練', 1_500],
  [-3, '14:35', 'payment', '本町書店', 880],
  [-1, '10:20', 'purchase', '川端青果', 1_900],
  [-1, '15:15', 'payment', '和菓子 さくら堂', 640],
];

export async function seedPoints(town: DemoTown): Promise<void> {
  const eventIds = new Map<string, string>();

  async function getEventId(name: string, rewardPoints: number): Promise<string> {
    const id =
      eventIds.get(name) ??
      (await createRecord(town.townOperator, '/v1/events', { name, rewardPoints })).id;
    eventIds.set(name, id);
    return id;
  }

  async function runActivity(member: Member, activity: Activity): Promise<unknown> {
    const [dayOffset, time, kind, name, amount] = activity;
    await setDemoClock(dayOffset, time);
    if (kind === 'payment') return payShop(member, getDemoShop(town, name), amount);
    const credit =
      kind === 'event'
        ? { type: 'event_earn', eventId: await getEventId(name, amount) }
        : { type: 'purchase_earn', shopId: getDemoShop(town, name).id, purchaseYen: amount };
    const { memberNumber } = member;
    return callAdmin(town.townOperator, 'POST', '/v1/credits', { memberNumber, ...credit });
  }

  for (const activity of MEMBER_ACTIVITIES) await runActivity(town.member, activity);
  for (const activity of REGULAR_ACTIVITIES) await runActivity(town.regular, activity);
}
