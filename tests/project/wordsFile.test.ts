import fc from 'fast-check';
import { byWords } from '../../scripts/content/packed';
import { wordsFile } from '../../src/services/content/wordsFile';

const file = wordsFile('some/words');

test('a text that is stored by its words is read back whole', () => {
  const unit = fc.constantFrom(...'ab  \n|ر㐀😀');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => file.read(byWords(file, text).data) === text),
    { seed: 3 },
  );
});

test('one with too many different words stops the build', () => {
  const text = Array.from({ length: 40_001 }, (_, word) => word).join(' ');
  expect(() => byWords(file, text)).toThrow('different words');
});
