import type { DemoTown } from './demoTown';

export async function seedNotices(_town: DemoTown): Promise<void> {}
