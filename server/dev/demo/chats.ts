import { randomUUID } from 'node:crypto';
import { User } from '../../src/models/User.js';
import { uploadChatImage } from '../../src/services/chat/chatImages.js';
import { markChatRead } from '../../src/services/chat/readState.js';
import { sendChatMessage, type ChatAuthor } from '../../src/services/chat/sendChatMessage.js';
import { createPastContext, getCyclicItem, type DemoContext } from './demoContext.js';
import { drawInstallationPhoto } from './drawInstallationPhoto.js';

type MessageRow = [ageHours: number, authorRole: ChatAuthor['role'], text: string, hasImage?: true];

interface DemoThread {
  installerIndex: number;
  messages: MessageRow[];
}

const THREADS: DemoThread[] = [
  {
    installerIndex: 0,
    messages: [
      [146, 'installer', 'Assalomu alaykum. Humo kartasiga ham pul yechsa bo‘ladimi?'],
      [145.7, 'admin', 'Vaalaykum assalom! Ha, Uzcard ham, Humo ham bo‘ladi.'],
      [26, 'installer', 'Joy tor ekan, faqat shunday suratga olib bo‘ldi. O‘tadimi?', true],
      [25.8, 'admin', 'O‘tadi. Qurilma va ulangan quvurlar to‘liq ko‘rinsa, yetarli.'],
      [2.4, 'installer', 'Rahmat. Shtrix-kod o‘chib ketgan bo‘lsa, nima qilaman?'],
      [2.1, 'admin', 'Skanerda «Qo‘lda kiritish»ni bosib, yorliqdagi seriya raqamini yozing.'],
    ],
  },
  {
    installerIndex: 1,
    messages: [
      [75, 'installer', 'Salom. Sovg‘ani qayerdan olaman?'],
      [74.5, 'admin', 'Assalomu alaykum! Tayyor bo‘lgach qo‘ng‘iroq qilib, vaqtini kelishamiz.'],
    ],
  },
  {
    installerIndex: 4,
    messages: [[1.2, 'installer', 'Assalomu alaykum. Hisobim qachon faollashadi?']],
  },
  {
    installerIndex: 5,
    messages: [
      [50, 'installer', 'Arizam nega rad etildi? Sakkiz yildan beri santexnikman.'],
      [49, 'admin', 'O‘zingiz o‘rnatgan qurilma suratini yuboring, qayta ko‘rib chiqamiz.'],
      [5.1, 'installer', 'Mana, kecha Buxoroda o‘rnatganim.', true],
      [5, 'installer', 'Yana nima kerak bo‘lsa, ayting.'],
    ],
  },
  {
    installerIndex: 7,
    messages: [[0.3, 'installer', 'Toshkent viloyatiga ko‘chdim. Hududimni o‘zgartirib bering.']],
  },
  {
    installerIndex: 8,
    messages: [
      [30, 'installer', 'Yerto‘lada internet ishlamaydi. O‘rnatish yo‘qolib qolmaydimi?'],
      [29.6, 'admin', 'Yo‘qolmaydi: telefonda saqlanadi va aloqa tiklanganda o‘zi yuboriladi.'],
    ],
  },
];

/** An installer has read the thread up to their own last message. */
async function loadThread(demo: DemoContext, admin: ChatAuthor, thread: DemoThread): Promise<void> {
  const installer = getCyclicItem(demo.installers, thread.installerIndex);
  const threadId = installer.id;
  for (const [ageHours, authorRole, text, hasImage] of thread.messages) {
    const context = createPastContext(demo.context, ageHours / 24);
    const author = authorRole === 'admin' ? admin : installer;
    const image =
      hasImage &&
      (await uploadChatImage(context, author, threadId, await drawInstallationPhoto(text)));
    const input = { clientId: randomUUID(), threadId, text, imageUrl: image?.id };
    const message = await sendChatMessage(context, author, input);
    if (authorRole === 'installer') await markChatRead(context, threadId, message.id);
  }
}

export async function loadChats(demo: DemoContext): Promise<void> {
  const admin = await User.findByPk(demo.adminId, { rejectOnEmpty: true });
  await Promise.all(THREADS.map((thread) => loadThread(demo, admin, thread)));
}
