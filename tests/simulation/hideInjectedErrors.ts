// firebase-functions keeps the console methods that it finds when it loads, so this comes first.
const logError = console.error;

console.error = (...values) => {
  if (!String(values[0]).includes('isSmsFailing=true')) logError(...values);
};
