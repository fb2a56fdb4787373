declare module '*/generated/transferPage.json' {
  const page: string;
  export default page;
}
