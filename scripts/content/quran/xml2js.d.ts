declare module 'xml2js' {
  export function parseStringPromise<Document>(xml: string): Promise<Document>;
}
