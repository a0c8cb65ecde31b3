declare module 'eslint-config-expo/flat.js' {
  const config: import('eslint').Linter.Config[];
  export default config;
}
