import type { Language } from "../language";
import { CODE_LENGTHS, RANGES, type Range } from "../limits";

const formatEnglishRange = (range: Range): string => `${range.min} to ${range.max}`;
const formatJapaneseRange = (range: Range): string => `${range.min}〜${range.max}`;

const en = {
  invalidValue: "This value is missing or not valid.",
  unsupportedCharacter: "Remove the invisible or broken character.",
  email: "Enter an e-mail address such as name@example.com.",
  passwordRequired: "Enter your password.",
  passwordTooShort: `Use at least ${RANGES.passwordLength.min} characters for the password.`,
  passwordTooLong: `Use at most ${RANGES.passwordLength.max} characters for the password.`,
  displayNameLength: `Enter a name of ${formatEnglishRange(RANGES.displayNameLength)} characters.`,
  homeNameLength: `Enter a name of ${formatEnglishRange(RANGES.homeNameLength)} characters.`,
  sensorNameLength: `Enter a name of ${formatEnglishRange(RANGES.sensorNameLength)} characters.`,
  areaLength: `Enter a place of ${formatEnglishRange(RANGES.areaLength)} characters.`,
  sensorLocationLength: `Use at most ${RANGES.sensorLocationLength.max} characters for the location.`,
  reviewNoteLength: `Use at most ${RANGES.reviewNoteLength.max} characters for the note.`,
  serial: `A serial has ${CODE_LENGTHS.serial} characters, A–Z and 0–9.`,
  pairingCode: `The pairing code has ${CODE_LENGTHS.pairingCode} digits.`,
  mailedCode: `The code in the e-mail has ${CODE_LENGTHS.mailedCode} digits.`,
  inviteCode: `An invite code has ${CODE_LENGTHS.inviteCode} letters and digits.`,
  timezone: "Choose a time zone, such as Asia/Tokyo.",
  latitude: "Latitude is a number from -90 to 90.",
  longitude: "Longitude is a number from -180 to 180.",
  position: "Give both latitude and longitude, or neither.",
  sensitivity: `Sensitivity is a whole number from ${formatEnglishRange(RANGES.sensitivity)}.`,
  watchOverHours: `The watch-over period is ${formatEnglishRange(RANGES.watchOverHours)} whole hours.`,
  sirenSeconds: `The siren sounds for ${formatEnglishRange(RANGES.sirenSeconds)} whole seconds.`,
  exitDelaySeconds: `The exit delay is ${formatEnglishRange(RANGES.exitDelaySeconds)} whole seconds.`,
  entryDelaySeconds: `The entry delay is ${formatEnglishRange(RANGES.entryDelaySeconds)} whole seconds.`,
  historyPageSize: `A page holds ${formatEnglishRange(RANGES.historyPageSize)} events.`,
  date: "Enter a real date as YYYY-MM-DD.",
  dateOrder: "The first day must not be after the last day.",
  month: "Enter a month as YYYY-MM.",
};

export type ValidationCode = keyof typeof en;

const ja: Record<ValidationCode, string> = {
  invalidValue: "値が入力されていないか、正しくありません。",
  unsupportedCharacter: "見えない文字や壊れた文字を削除してください。",
  email: "name@example.com の形式でメールアドレスを入力してください。",
  passwordRequired: "パスワードを入力してください。",
  passwordTooShort: `パスワードは${RANGES.passwordLength.min}文字以上にしてください。`,
  passwordTooLong: `パスワードは${RANGES.passwordLength.max}文字以内にしてください。`,
  displayNameLength: `名前は${formatJapaneseRange(RANGES.displayNameLength)}文字で入力してください。`,
  homeNameLength: `名前は${formatJapaneseRange(RANGES.homeNameLength)}文字で入力してください。`,
  sensorNameLength: `名前は${formatJapaneseRange(RANGES.sensorNameLength)}文字で入力してください。`,
  areaLength: `場所は${formatJapaneseRange(RANGES.areaLength)}文字で入力してください。`,
  sensorLocationLength: `設置場所は${RANGES.sensorLocationLength.max}文字以内にしてください。`,
  reviewNoteLength: `メモは${RANGES.reviewNoteLength.max}文字以内にしてください。`,
  serial: `シリアル番号は英数字${CODE_LENGTHS.serial}文字です。`,
  pairingCode: `ペアリングコードは${CODE_LENGTHS.pairingCode}桁の数字です。`,
  mailedCode: `メールに記載のコードは${CODE_LENGTHS.mailedCode}桁の数字です。`,
  inviteCode: `招待コードは英数字${CODE_LENGTHS.inviteCode}文字です。`,
  timezone: "Asia/Tokyo などのタイムゾーンを選んでください。",
  latitude: "緯度は-90〜90の数値です。",
  longitude: "経度は-180〜180の数値です。",
  position: "緯度と経度は両方とも入力してください。",
  sensitivity: `感度は${formatJapaneseRange(RANGES.sensitivity)}の整数です。`,
  watchOverHours: `見守り時間は${formatJapaneseRange(RANGES.watchOverHours)}時間の整数です。`,
  sirenSeconds: `サイレンの時間は${formatJapaneseRange(RANGES.sirenSeconds)}秒の整数です。`,
  exitDelaySeconds: `外出猶予は${formatJapaneseRange(RANGES.exitDelaySeconds)}秒の整数です。`,
  entryDelaySeconds: `帰宅猶予は${formatJapaneseRange(RANGES.entryDelaySeconds)}秒の整数です。`,
  historyPageSize: `1ページの件数は${formatJapaneseRange(RANGES.historyPageSize)}件です。`,
  date: "実在する日付を YYYY-MM-DD の形式で入力してください。",
  dateOrder: "開始日は終了日以前にしてください。",
  month: "年月を YYYY-MM の形式で入力してください。",
};

const MESSAGES: Record<Language, Record<ValidationCode, string>> = { en, ja };

/** Schemas use a ValidationCode as their error message; yup's own messages mean `invalidValue`. */
export function toValidationCode(errorMessage: string): ValidationCode {
  return Object.hasOwn(en, errorMessage) ? (errorMessage as ValidationCode) : "invalidValue";
}

export function getValidationMessage(code: ValidationCode, language: Language): string {
  return MESSAGES[language][code];
}
