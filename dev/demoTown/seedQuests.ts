import type { DemoTown } from './demoTown';

export async function seedQuests(_town: DemoTown): Promise<void> {}
