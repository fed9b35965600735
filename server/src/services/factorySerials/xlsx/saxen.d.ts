/** saxen ships no types. These cover the documented hooks that `streamXmlElements` uses. */
declare module 'saxen' {
  type DecodeEntities = (text: string) => string;

  interface Hooks {
    openTag(
      name: string,
      getAttributes: () => Record<string, string>,
      decodeEntities: DecodeEntities,
    ): void;
    closeTag(): void;
    text(text: string, decodeEntities: DecodeEntities): void;
    cdata(text: string): void;
    warn(warning: Error): void;
  }

  export class Parser {
    on<Name extends keyof Hooks>(name: Name, hook: Hooks[Name]): this;
    write(chunk: string): this;
    end(): void;
  }
}
