import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import type { Storage } from "@/storage/storage";

/** SQLite on phones and IndexedDB in a browser. The package's default export is capped at 6 MB. */
export const deviceStorage: Storage = createAsyncStorage("fourlane");
