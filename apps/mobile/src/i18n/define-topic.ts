interface Words {
  [key: string]: string | Words;
}

type SameKeys<T> = { [Key in keyof T]: T[Key] extends string ? string : SameKeys<T[Key]> };

/** One topic's words. The compiler refuses a key that only one language has. */
export function defineTopic<English extends Words>(topic: {
  en: English;
  th: NoInfer<SameKeys<English>>;
}): typeof topic {
  return topic;
}
