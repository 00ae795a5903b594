import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { fileTypeOf } from "./file-types";
import type { Files } from "./services";

const EXPORTS_FOLDER = "exports";
/** Where the picker puts its copies, one of which a crash could leave behind. */
const PICKER_FOLDER = "DocumentPicker";

export const files: Files = {
  writeToCache(name, text) {
    const file = new File(Paths.cache, EXPORTS_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    return file.uri;
  },

  clearCache() {
    for (const name of [EXPORTS_FOLDER, PICKER_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },

  shareFile: (path) => shareAsync(path, fileTypeOf(path)),

  async pickFile() {
    // iOS hands over a copy already, and a second one would leave the first behind.
    const copyToCacheDirectory = Platform.OS !== "ios";
    // Android greys out .json files when asked for application/json.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory });
    if (!assets?.[0]) return null;
    const copy = new File(assets[0].uri);
    return { size: copy.size, readBytes: () => copy.bytes(), release: () => copy.delete() };
  },
};
