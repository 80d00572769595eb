import { setStringAsync } from "expo-clipboard";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { createCsvFile } from "@/domain/csv-file";
import type { Sharing } from "@/domain/ports/Sharing";

export const sharing: Sharing = {
  async copyText(text): Promise<void> {
    await setStringAsync(text);
  },

  async shareText(text): Promise<void> {
    await Share.share({ message: text });
  },

  async shareCsv(title, text): Promise<void> {
    const { name, content } = createCsvFile(title, text);
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(new TextEncoder().encode(content));
    await shareAsync(file.uri, {
      dialogTitle: title,
      mimeType: "text/csv",
      UTI: "public.comma-separated-values-text",
    });
  },
};
