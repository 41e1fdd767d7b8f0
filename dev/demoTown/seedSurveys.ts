import type { DemoTown } from './demoTown';

export async function seedSurveys(_town: DemoTown): Promise<void> {}
