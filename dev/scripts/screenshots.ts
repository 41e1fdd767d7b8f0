import express from 'express';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import * as z from 'zod';

import type { DemoTown } from '../demoTown/demoTown';
import { seedDemoTown } from '../demoTown/seedDemoTown';
import type { Scenarios } from '../screenshots/phone';
import { runScenario, type Scenario, type Screenshot } from '../screenshots/runScenario';
import { VARIANTS, type Variant } from '../screenshots/variants';
import { writeContactSheets } from '../screenshots/writeContactSheets';
import { launchChromium } from './launchChromium';
import { addCleanup, runCommand, runScript } from './runScript';
import { startEmulators } from './startEmulators';

const SCENARIO_DIRECTORY = 'dev/screenshots/scenarios';
const EXPORT_DIRECTORY = path.resolve('dev/preview/dist');

/** A filter is an area, or `area/prefix` for the scenarios whose names start with that prefix. */
async function loadScenarios(filters: string[]): Promise<Scenario[]> {
  const scenarios: Scenario[] = [];
  for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const area = path.basename(fileName, '.ts');
    const prefixes = (filters.length > 0 ? filters : [area])
      .map((filter) => filter.split('/'))
      .flatMap(([filterArea, prefix = '']) => (filterArea === area ? [prefix] : []));
    if (prefixes.length === 0) continue;

    const fileUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName));
    const module: { scenarios: Scenarios } = await import(fileUrl.href);
    for (const [name, run] of Object.entries(module.scenarios)) {
      if (prefixes.some((prefix) => name.startsWith(prefix))) scenarios.push({ area, name, run });
    }
  }
  if (scenarios.length === 0) throw new Error(`No scenario matches: ${filters.join(' ')}`);
  return scenarios;
}

function selectVariants(names: string[] | undefined): Variant[] {
  const allNames = VARIANTS.map(({ name }) => name);
  return (names ?? allNames).map((name) => {
    const variant = VARIANTS.find((candidate) => candidate.name === name);
    if (variant) return variant;
    throw new Error(`Unknown variant ${name}. Use: ${allNames.join(', ')}`);
  });
}

function groupByLaunch(variants: Variant[]): [Variant, ...Variant[]][] {
  const groups = new Map<string, [Variant, ...Variant[]]>();
  for (const variant of variants) {
    // Text is scaled once, for the width at launch, so a scaled variant cannot share its page.
    const key = variant.textScale === 1 ? variant.locale : variant.name;
    const group = groups.get(key);
    groups.set(key, group ? [...group, variant] : [variant]);
  }
  return [...groups.values()];
}

function exportPreview(): Promise<void> {
  return runCommand('expo', ['export', '--platform=web', '--no-minify'], {
    cwd: 'dev/preview',
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function servePreview(): Promise<string> {
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());
  return `http://127.0.0.1:${port}`;
}

runScript(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string' },
      'reuse-emulators': { type: 'boolean' },
      'skip-export': { type: 'boolean' },
    },
  });
  const scenarios = await loadScenarios(positionals);
  const variants = selectVariants(values.variant?.split(','));

  async function prepareServer(): Promise<DemoTown> {
    if (!values['reuse-emulators']) await startEmulators({ hasFunctions: true });
    return seedDemoTown();
  }
  const [town] = await Promise.all([prepareServer(), values['skip-export'] || exportPreview()]);

  const appUrl = await servePreview();
  const browser = await launchChromium();
  addCleanup(() => browser.close());

  let errorCount = 0;
  for (const area of new Set(scenarios.map((scenario) => scenario.area))) {
    const screenshots: Screenshot[] = [];
    for (const scenario of scenarios.filter((candidate) => candidate.area === area)) {
      for (const group of groupByLaunch(variants)) {
        const result = await runScenario({ browser, appUrl, town }, scenario, group);
        screenshots.push(...result.screenshots);
        errorCount += result.errors.length;
        for (const error of result.errors) {
          console.error(`${area}/${scenario.name} (${group[0].name}): ${error}`);
        }
      }
    }
    for (const variant of variants) {
      const images = screenshots.filter((screenshot) => screenshot.variant === variant);
      const imagePaths = images.map(({ imagePath }) => imagePath);
      const pathPrefix = path.join('screenshots', 'sheets', `${area}-${variant.name}`);
      await writeContactSheets(browser, imagePaths, variant.viewport.width, pathPrefix);
    }
  }
  if (errorCount > 0) throw new Error(`The scenarios had ${errorCount} errors`);
});
