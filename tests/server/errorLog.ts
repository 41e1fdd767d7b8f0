const printError = console.error;
const expectedTexts = [];

// firebase-functions keeps the console methods that it finds when it loads, so this runs first.
console.error = (...values) => {
  const isExpected = expectedTexts.some((text) => String(values[0]).includes(text));
  if (!isExpected) printError(...values);
};

afterEach(() => {
  expectedTexts.length = 0;
});

/** Hides the server's log entries that contain `text` until the test ends. Others are printed. */
export function hideLoggedErrors(text) {
  expectedTexts.push(text);
}
