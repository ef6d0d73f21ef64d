type Category = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';
type Forms<C extends Category> = Partial<Record<C, string>> & { other: string };

/** Makes a language's `plural` from its CLDR rule. A form that is left out reads as `other`. */
export function pluralsBy<C extends Category>(
  rule: (amount: number) => C,
): (amount: number, forms: Forms<C>) => string {
  return (amount, forms) => forms[rule(amount)] ?? forms.other;
}
