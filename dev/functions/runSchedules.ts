import type { Dependencies } from '@functions/core/dependencies';

/** Runs the handler of each scheduled function once. */
export async function runSchedules(_dependencies: Dependencies): Promise<void> {}
