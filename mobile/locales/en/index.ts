import account from './account.json';
import bible from './bible.json';
import chat from './chat.json';
import common from './common.json';
import documents from './documents.json';
import editor from './editor.json';
import outline from './outline.json';
import scripture from './scripture.json';
import sermons from './sermons.json';
import study from './study.json';
import sync from './sync.json';

export const en = {
  account,
  bible,
  chat,
  common,
  documents,
  editor,
  outline,
  scripture,
  sermons,
  study,
  sync,
};
