import type { ProductChange } from '@notebook/domain/catalogue/changes';
import type { FertiliserBrand } from '@notebook/domain/catalogue/fegaLists';
import type { Scope } from '@notebook/domain/catalogue/offers';
import type { AuthorisedUse, Product, Setting } from '@notebook/domain/catalogue/release';
import { getTableName, sql, type Table } from 'drizzle-orm';
import { type BaseSQLiteDatabase, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One release as a SQLite file, which the server builds and the phone searches as it arrives. */
export type CatalogueDatabase = BaseSQLiteDatabase<'sync', unknown>;

/** Raise it with a change that the reader cannot do without: an app takes no file of another format. */
export const catalogueFormat = 1;

export const info = sqliteTable('info', {
  format: integer('format').notNull(),
  version: text('version').notNull(),
  source: text('source').notNull(),
  sample: integer('sample', { mode: 'boolean' }).notNull(),
  productCount: integer('product_count').notNull(),
  /** Tells two releases apart even when one replaced the other under the same date. */
  fingerprint: text('fingerprint').notNull(),
});

/** What a search reads, kept narrow so that it scans few pages. Ids run in name order. */
export const products = sqliteTable('products', {
  id: integer('id').primaryKey(),
  regNo: text('reg_no').notNull(),
  name: text('name').notNull(),
  status: text('status').$type<Product['status']>().notNull(),
  expiry: text('expiry'),
  withdrawnOn: text('withdrawn_on'),
  otherNames: text('other_names', { mode: 'json' }).$type<string[]>().notNull(),
  substances: text('substances', { mode: 'json' }).$type<string[]>().notNull(),
  searchText: text('search_text').notNull(),
});

type ProductFacts = Omit<Product, keyof typeof products.$inferSelect | 'uses'>;

export const productDetails = sqliteTable('product_details', {
  productId: integer('product_id').primaryKey(),
  /** Of the status, expiry and uses, so that an update compares only the products that changed. */
  fingerprint: text('fingerprint').notNull(),
  facts: text('facts', { mode: 'json' }).$type<ProductFacts>().notNull(),
});

export const scopes = sqliteTable('scopes', {
  id: integer('id').primaryKey(),
  crop: text('crop').notNull(),
  exceptCrops: text('except_crops', { mode: 'json' }).$type<string[]>().notNull(),
  setting: text('setting').$type<Setting>(),
  organic: text('organic').$type<Scope['organic']>().notNull(),
});

export type Target = Pick<AuthorisedUse, 'pest' | 'pestCode'>;

export const targets = sqliteTable('targets', {
  id: integer('id').primaryKey(),
  value: text('value', { mode: 'json' }).$type<Target>().notNull(),
});

/** Every pest that the ministry knows, whether or not a label names it. An older file lacks this table. */
export const pestTree = sqliteTable('pest_tree', {
  name: text('name').primaryKey(),
  place: text('place').notNull(),
  searchText: text('search_text').notNull(),
});

/** An older file lacks this table and the next two. */
export const fertiliserBrands = sqliteTable('fertiliser_brands', {
  code: integer('code').primaryKey(),
  name: text('name').notNull(),
  searchText: text('search_text').notNull(),
  value: text('value', { mode: 'json' }).$type<FertiliserBrand>().notNull(),
});

export const basicSubstances = sqliteTable('basic_substances', {
  code: integer('code').primaryKey(),
  name: text('name').notNull(),
  purpose: text('purpose').notNull(),
});

export const municipalities = sqliteTable('municipalities', {
  province: integer('province').notNull(),
  municipality: integer('municipality').notNull(),
  name: text('name').notNull(),
  searchText: text('search_text').notNull(),
});

type Figures = Omit<AuthorisedUse, keyof Scope | keyof Target | 'label'>;

export const figures = sqliteTable('figures', {
  id: integer('id').primaryKey(),
  value: text('value', { mode: 'json' }).$type<Figures>().notNull(),
});

type Wording = Omit<AuthorisedUse['label'], 'crop'>;

export const wordings = sqliteTable('wordings', {
  id: integer('id').primaryKey(),
  value: text('value', { mode: 'json' }).$type<Wording>().notNull(),
});

export const cropLabels = sqliteTable('crop_labels', {
  id: integer('id').primaryKey(),
  value: text('value').notNull(),
});

/** A label repeats its terms for many crops and pests, so a use only points to its parts. */
export const uses = sqliteTable('uses', {
  productId: integer('product_id').notNull(),
  position: integer('position').notNull(),
  scopeId: integer('scope_id').notNull(),
  targetId: integer('target_id').notNull(),
  figuresId: integer('figures_id').notNull(),
  wordingId: integer('wording_id').notNull(),
  cropLabelId: integer('crop_label_id').notNull(),
});

/** Which products have a use in each scope, so that a search never reads `uses`. */
export const offers = sqliteTable('offers', {
  scopeId: integer('scope_id').notNull(),
  productId: integer('product_id').notNull(),
});

/** Empty as served. The phone notes here how each release differs from the one it had before. */
export const changes = sqliteTable('changes', {
  id: integer('id').primaryKey(),
  version: text('version').notNull(),
  change: text('change', { mode: 'json' }).$type<ProductChange>().notNull(),
});

export function hasTable(db: CatalogueDatabase, table: Table): boolean {
  return db.all(sql`SELECT 1 FROM sqlite_master WHERE name = ${getTableName(table)}`).length > 0;
}

const partTables = ['targets', 'figures', 'wordings', 'crop_labels'];

/** The file is made anew for each release, so it has no migrations. */
export const createTables = [
  `CREATE TABLE info (format INTEGER, version TEXT, source TEXT, sample INTEGER,
    product_count INTEGER, fingerprint TEXT)`,
  `CREATE TABLE products (id INTEGER PRIMARY KEY, reg_no TEXT UNIQUE, name TEXT, status TEXT,
    expiry TEXT, withdrawn_on TEXT, other_names TEXT, substances TEXT, search_text TEXT)`,
  'CREATE TABLE product_details (product_id INTEGER PRIMARY KEY, fingerprint TEXT, facts TEXT)',
  `CREATE TABLE scopes (id INTEGER PRIMARY KEY, crop TEXT, except_crops TEXT, setting TEXT,
    organic TEXT)`,
  ...partTables.map((name) => `CREATE TABLE ${name} (id INTEGER PRIMARY KEY, value TEXT)`),
  `CREATE TABLE uses (product_id INTEGER, position INTEGER, scope_id INTEGER, target_id INTEGER,
    figures_id INTEGER, wording_id INTEGER, crop_label_id INTEGER,
    PRIMARY KEY (product_id, position)) WITHOUT ROWID`,
  `CREATE TABLE offers (scope_id INTEGER, product_id INTEGER,
    PRIMARY KEY (scope_id, product_id)) WITHOUT ROWID`,
  'CREATE TABLE pest_tree (name TEXT PRIMARY KEY, place TEXT, search_text TEXT) WITHOUT ROWID',
  'CREATE TABLE fertiliser_brands (code INTEGER PRIMARY KEY, name TEXT, search_text TEXT, value TEXT)',
  'CREATE TABLE basic_substances (code INTEGER PRIMARY KEY, name TEXT, purpose TEXT)',
  `CREATE TABLE municipalities (province INTEGER, municipality INTEGER, name TEXT, search_text TEXT,
    PRIMARY KEY (province, municipality)) WITHOUT ROWID`,
  'CREATE TABLE changes (id INTEGER PRIMARY KEY, version TEXT, change TEXT)',
];
