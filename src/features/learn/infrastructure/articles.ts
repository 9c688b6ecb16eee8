import type { Article } from '../domain/article';
import articles from './articles.json';

export const ARTICLES = articles as readonly Article[];
