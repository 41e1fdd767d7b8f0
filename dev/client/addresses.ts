import { FUNCTIONS_REGION } from '@contract/callables';

export const PROJECT_ID = 'demo-machikagi';

export function getFunctionsUrl(host: string): string {
  return `http://${host}:5001/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

/** A caller that hosts the functions in its own process replaces `functions`. */
export const addresses = {
  auth: 'http://127.0.0.1:9099',
  firestore: 'http://127.0.0.1:8080',
  functions: getFunctionsUrl('127.0.0.1'),
};
