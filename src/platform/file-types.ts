const CSV = { mimeType: "text/csv", UTI: "public.comma-separated-values-text" };
const JSON_TEXT = { mimeType: "application/json", UTI: "public.json" };

export function fileTypeOf(path: string) {
  return path.endsWith(".csv") ? CSV : JSON_TEXT;
}
