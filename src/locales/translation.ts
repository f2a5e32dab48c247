/** The keys of an English namespace, with any text. */
export type Translation<Namespace> = {
  [Key in keyof Namespace]: Namespace[Key] extends string
    ? string
    : Translation<Namespace[Key]>;
};
