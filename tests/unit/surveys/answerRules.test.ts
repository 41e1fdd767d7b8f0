import { toggleOption } from '@screens/surveys/answerRules';

function getToggledIndexes(question, optionIndexes, optionIndex) {
  return toggleOption(question, { optionIndexes, text: '' }, optionIndex).optionIndexes;
}

it('replaces a single choice', () => {
  expect(getToggledIndexes({ type: 'single', isRequired: true }, [0], 1)).toEqual([1]);
});

it('keeps a required single choice on a second tap', () => {
  expect(getToggledIndexes({ type: 'single', isRequired: true }, [0], 0)).toEqual([0]);
});

it('clears an optional single choice on a second tap', () => {
  expect(getToggledIndexes({ type: 'single', isRequired: false }, [0], 0)).toEqual([]);
});

it('keeps multiple choices in the order of the options', () => {
  expect(getToggledIndexes({ type: 'multiple' }, [10], 2)).toEqual([2, 10]);
});

it('removes one of multiple choices on a second tap', () => {
  expect(getToggledIndexes({ type: 'multiple' }, [0, 2], 0)).toEqual([2]);
});
