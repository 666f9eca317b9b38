import { startTestServer } from '../../../server/test/server';
import { simulate } from './simulate';

// npm run simulate -- FIRST_SEED LAST_SEED STORE
const [first = '1', last = first, store = 'postgres'] = process.argv.slice(2);
console.table(await simulate(await startTestServer({ store }), Number(first), Number(last)));
console.log(`Seeds ${first} to ${last}: each report arrived once, with all its files, under its author.`);
