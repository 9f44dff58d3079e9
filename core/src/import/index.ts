export { checkFormat, decodeText, kindOfFile, titleOfFile } from './files';
export { readText } from './readText';
export {
  checkFileSize,
  checkLength,
  IMPORT_LIMITS,
  ImportRefusal,
  type RefusalCode,
} from './refusal';
export { toSermon } from './toSermon';
