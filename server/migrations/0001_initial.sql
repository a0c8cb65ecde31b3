CREATE TABLE "one_time_codes" (
	"identifier" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_nonce" text NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	"may_reset_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"identifier" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_identifier" UNIQUE("identifier")
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"supplier_id" uuid NOT NULL,
	"name" text NOT NULL,
	"scopes" text[] NOT NULL,
	"key_hash" text NOT NULL,
	"ending" text NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "api_keys_hash" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"supplier_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "categories_name" UNIQUE("supplier_id","name")
);
--> statement-breakpoint
CREATE TABLE "changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"position" bigint,
	"kind" text NOT NULL,
	"action" text NOT NULL,
	"record_id" uuid NOT NULL,
	"supplier_id" uuid,
	"outlet_id" uuid,
	"broadcast" boolean DEFAULT false NOT NULL,
	"by_user" uuid,
	"by_org_id" uuid,
	"notice" jsonb,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"supplier_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" numeric(20, 2) NOT NULL,
	"ref" text NOT NULL,
	"due_date" date,
	"posted_at" timestamp (3) with time zone NOT NULL,
	"posted_on" date NOT NULL,
	"invoice_ref" text,
	"reverses_id" uuid,
	"external_id" text,
	"fingerprint" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_kind" CHECK ("ledger_entries"."kind" in ('invoice', 'payment', 'adjustment')),
	CONSTRAINT "ledger_amount" CHECK ("ledger_entries"."amount" > 0 or ("ledger_entries"."amount" < 0 and "ledger_entries"."kind" = 'adjustment'))
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"supplier_id" uuid NOT NULL,
	"outlet_id" uuid,
	"status" text NOT NULL,
	"name" text NOT NULL,
	"search_text" text NOT NULL,
	"external_id" text,
	"invite_code" text,
	"invite_expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "links_invite_code" UNIQUE("invite_code"),
	CONSTRAINT "links_pair" UNIQUE("outlet_id","supplier_id"),
	CONSTRAINT "links_external_id" UNIQUE("supplier_id","external_id"),
	CONSTRAINT "links_status" CHECK ("links"."status" in ('pending', 'active', 'ended')),
	CONSTRAINT "links_claimed" CHECK ("links"."status" <> 'active' or "links"."outlet_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"identifier" text NOT NULL,
	"role" text NOT NULL,
	"invited_by" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_role" CHECK ("invites"."role" in ('owner', 'admin', 'staff'))
);
--> statement-breakpoint
CREATE TABLE "members" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"role" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "members_role" CHECK ("members"."role" in ('owner', 'admin', 'staff'))
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"supplier_id" uuid NOT NULL,
	"outlet_id" uuid NOT NULL,
	"number" bigint NOT NULL,
	"external_id" text,
	"status" text NOT NULL,
	"subtotal" numeric(20, 2) NOT NULL,
	"discount" numeric(20, 2) NOT NULL,
	"total" numeric(20, 2) NOT NULL,
	"ordered_total" numeric(20, 2) NOT NULL,
	"line_count" integer NOT NULL,
	"order_date" date NOT NULL,
	"requested_date" date,
	"entered_by_supplier" boolean NOT NULL,
	"delivered_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"note" text NOT NULL,
	"lines" json NOT NULL,
	"events" jsonb NOT NULL,
	CONSTRAINT "orders_number" UNIQUE("supplier_id","number"),
	CONSTRAINT "orders_status" CHECK ("orders"."status" in ('submitted', 'confirmed', 'shipping', 'delivered', 'cancelled', 'rejected')),
	CONSTRAINT "orders_totals" CHECK ("orders"."total" = "orders"."subtotal" - "orders"."discount" and "orders"."total" >= 0 and "orders"."line_count" > 0)
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"search_text" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"logo_url" text,
	"currency" text,
	"time_zone" text,
	"min_order_total" numeric(12, 2),
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "organizations_kind" CHECK ("organizations"."kind" in ('supplier', 'outlet', 'agent')),
	CONSTRAINT "organizations_money" CHECK ("organizations"."kind" <> 'supplier' or ("organizations"."currency", "organizations"."time_zone") is not null)
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"supplier_id" uuid NOT NULL,
	"category_id" uuid,
	"sku" text NOT NULL,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"price" numeric(12, 2) NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"image_urls" text[] DEFAULT '{}' NOT NULL,
	"barcode" text,
	"order_multiple" integer DEFAULT 1 NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"external_id" text,
	"search_text" text NOT NULL,
	"sort_name" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "products_sku" UNIQUE("supplier_id","sku"),
	CONSTRAINT "products_external_id" UNIQUE("supplier_id","external_id"),
	CONSTRAINT "products_figures" CHECK ("products"."price" >= 0 and "products"."order_multiple" >= 1)
);
--> statement-breakpoint
CREATE TABLE "programs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"supplier_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"image_url" text,
	"start" date NOT NULL,
	"end" date NOT NULL,
	"discount_pct" numeric(5, 2),
	"target_qty" integer,
	"reward_text" text,
	"product_ids" uuid[] NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "programs_status" CHECK ("programs"."status" in ('draft', 'active', 'ended')),
	CONSTRAINT "programs_terms" CHECK ("programs"."start" <= "programs"."end" and "programs"."discount_pct" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"supplier_id" uuid NOT NULL,
	"program_id" uuid NOT NULL,
	"outlet_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "registrations_once" UNIQUE("outlet_id","program_id"),
	CONSTRAINT "registrations_status" CHECK ("registrations"."status" in ('pending', 'approved', 'rejected'))
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sell_in" (
	"order_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"supplier_id" uuid NOT NULL,
	"outlet_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"delivered_on" date NOT NULL,
	CONSTRAINT "sell_in_order_id_product_id_pk" PRIMARY KEY("order_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"tries" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "upload_shares" (
	"upload_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	CONSTRAINT "upload_shares_upload_id_org_id_pk" PRIMARY KEY("upload_id","org_id")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid,
	"by_user" uuid NOT NULL,
	"purpose" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"digest" text NOT NULL,
	"needed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_outlet_id_organizations_id_fk" FOREIGN KEY ("outlet_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_outlet_id_organizations_id_fk" FOREIGN KEY ("outlet_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programs" ADD CONSTRAINT "programs_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_outlet_id_organizations_id_fk" FOREIGN KEY ("outlet_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sell_in" ADD CONSTRAINT "sell_in_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_shares" ADD CONSTRAINT "upload_shares_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "api_keys_by_supplier" ON "api_keys" USING btree ("supplier_id","created_at","id");--> statement-breakpoint
CREATE INDEX "changes_unnumbered" ON "changes" USING btree ("id") WHERE "changes"."position" is null;--> statement-breakpoint
CREATE INDEX "changes_of_products" ON "changes" USING btree ("supplier_id","position") WHERE "changes"."kind" = 'product';--> statement-breakpoint
CREATE INDEX "changes_by_supplier" ON "changes" USING btree ("supplier_id","position") WHERE "changes"."position" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "changes_position" ON "changes" USING btree ("position") WHERE "changes"."position" is not null;--> statement-breakpoint
CREATE INDEX "ledger_by_supplier" ON "ledger_entries" USING btree ("supplier_id","posted_on","serial");--> statement-breakpoint
CREATE INDEX "ledger_by_ref" ON "ledger_entries" USING btree ("link_id","ref");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_external_id" ON "ledger_entries" USING btree ("supplier_id","external_id") WHERE "ledger_entries"."external_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_reversed_once" ON "ledger_entries" USING btree ("reverses_id") WHERE "ledger_entries"."reverses_id" is not null;--> statement-breakpoint
CREATE INDEX "links_by_supplier" ON "links" USING btree ("supplier_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invites_by_org" ON "invites" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "members_by_org" ON "members" USING btree ("org_id","created_at","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_external_id" ON "orders" USING btree ("supplier_id","external_id") WHERE "orders"."external_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("supplier_id","status","number");--> statement-breakpoint
CREATE INDEX "orders_by_date" ON "orders" USING btree ("supplier_id","order_date");--> statement-breakpoint
CREATE INDEX "orders_by_outlet" ON "orders" USING btree ("outlet_id","created_at","number");--> statement-breakpoint
CREATE INDEX "products_by_id" ON "products" USING btree ("supplier_id","id");--> statement-breakpoint
CREATE INDEX "products_by_name" ON "products" USING btree ("supplier_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "products_by_category" ON "products" USING btree ("category_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "products_search" ON "products" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "programs_by_supplier" ON "programs" USING btree ("supplier_id","created_at","id");--> statement-breakpoint
CREATE INDEX "registrations_by_program" ON "registrations" USING btree ("program_id","created_at","id");--> statement-breakpoint
CREATE INDEX "sell_in_by_outlet" ON "sell_in" USING btree ("outlet_id","supplier_id","delivered_on");--> statement-breakpoint
CREATE INDEX "throttles_by_reset" ON "throttles" USING btree ("resets_at");