/**
 * Returns source text that runs a bundle from generated/ and calls its `main(argument)`.
 * It defines no globals, and is safe inside a `<script>` element whatever `argument` contains.
 */
export function createScriptCall(bundle: string, argument: unknown = null): string {
  const argumentSource = JSON.stringify(argument).replaceAll('<', '\\u003c');
  // WKWebView reports an error unless an injected script evaluates to a serializable value.
  return `(function(){${bundle}\npageScript.main(${argumentSource});})();true;`;
}
