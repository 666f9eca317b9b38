import './register-tsx.js';

export default async () => (await import('./template-database.ts')).dropTemplateDatabase();
