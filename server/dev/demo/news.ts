import { newsInputSchema } from '../../src/schemas/news.js';
import { uploadContentImage } from '../../src/services/files/contentImages.js';
import { createNewsItem } from '../../src/services/news/newsItems.js';
import { createPastContext, type DemoContext } from './demoContext.js';
import { drawNewsCover } from './drawNewsCover.js';
import { NEWS_ARTICLES, type NewsArticle } from './newsArticles.js';

async function loadArticle(demo: DemoContext, article: NewsArticle): Promise<void> {
  const { title, bodyMd, coverName, ageDays, isDraft } = article;
  const context = createPastContext(demo.context, ageDays);
  const cover =
    coverName && (await uploadContentImage(context, demo.adminId, await drawNewsCover(coverName)));
  const input = newsInputSchema.parse({ title, bodyMd, imageUrl: cover?.url, draft: isDraft });
  await createNewsItem(context, demo.adminId, input);
}

export async function loadNews(demo: DemoContext): Promise<void> {
  await Promise.all(NEWS_ARTICLES.map((article) => loadArticle(demo, article)));
}
