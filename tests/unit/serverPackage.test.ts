import { readFileSync } from 'node:fs';

import functionsLock from '../../functions/package-lock.json';
import functionsPackage from '../../functions/package.json';

it.each(Object.entries(functionsPackage.dependencies))(
  'deploys the version of %s that the tests ran with',
  (name, deployedVersion) => {
    const installedPackage = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));

    expect(deployedVersion).toBe(installedPackage.version);
  },
);

it('locks the same dependencies that the deployment declares', () => {
  expect(functionsLock.packages[''].dependencies).toEqual(functionsPackage.dependencies);
});
