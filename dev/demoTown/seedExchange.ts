import type { DemoTown } from './demoTown';

export async function seedExchange(_town: DemoTown): Promise<void> {}
