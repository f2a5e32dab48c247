/** React Native's signature, which the DOM library hides when it checks the app's source. */
interface FormData {
  append(name: string, value: unknown): void;
}
