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
	"edits" jsonb,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"supplier_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"delivered_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"lines" jsonb NOT NULL,
	CONSTRAINT "deliveries_external_id" UNIQUE("supplier_id","external_id")
);
--> statement-breakpoint
CREATE TABLE "import_progress" (
	"supplier_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"done" integer NOT NULL,
	"total" integer NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "import_progress_supplier_id_id_pk" PRIMARY KEY("supplier_id","id")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "issues" (
	"id" uuid PRIMARY KEY NOT NULL,
	"supplier_id" uuid NOT NULL,
	"outlet_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"order_id" uuid,
	"status" text NOT NULL,
	"message_count" integer DEFAULT 0 NOT NULL,
	"active_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "issues_status" CHECK ("issues"."status" in ('open', 'closed')),
	CONSTRAINT "issues_closed" CHECK (("issues"."status" = 'closed') = ("issues"."closed_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"supplier_id" uuid NOT NULL,
	"outlet_id" uuid NOT NULL,
	"issue_id" uuid NOT NULL,
	"timetoken" integer NOT NULL,
	"sender" uuid NOT NULL,
	"sender_name" text NOT NULL,
	"sender_side" text NOT NULL,
	"text" text NOT NULL,
	"image_url" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_in_thread" UNIQUE("issue_id","timetoken")
);
--> statement-breakpoint
CREATE TABLE "read_markers" (
	"user_id" uuid NOT NULL,
	"issue_id" uuid NOT NULL,
	"timetoken" integer NOT NULL,
	CONSTRAINT "read_markers_user_id_issue_id_pk" PRIMARY KEY("user_id","issue_id")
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
CREATE TABLE "ledger_standings" (
	"entry_id" uuid PRIMARY KEY NOT NULL,
	"link_id" uuid NOT NULL,
	"due_date" date,
	"remaining" numeric(20, 2) NOT NULL,
	"allocations" jsonb NOT NULL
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
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"supplier_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"image_url" text,
	"published_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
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
	CONSTRAINT "products_sku" UNIQUE("sku","supplier_id"),
	CONSTRAINT "products_external_id" UNIQUE("external_id","supplier_id"),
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
CREATE TABLE "seen_news" (
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"record_id" uuid,
	"up_to" bigint NOT NULL,
	CONSTRAINT "seen_news_once" UNIQUE NULLS NOT DISTINCT("user_id","topic","record_id")
);
--> statement-breakpoint
CREATE TABLE "sell_in" (
	"source_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"supplier_id" uuid NOT NULL,
	"receiver_id" uuid NOT NULL,
	"delivered_at" timestamp (3) with time zone NOT NULL,
	"delivered_on" date NOT NULL,
	"qty" integer NOT NULL,
	CONSTRAINT "sell_in_source_id_product_id_pk" PRIMARY KEY("source_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "asked_outlets" (
	"request_id" uuid NOT NULL,
	"supplier_id" uuid NOT NULL,
	"outlet_id" uuid NOT NULL,
	"asked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "asked_outlets_request_id_outlet_id_pk" PRIMARY KEY("request_id","outlet_id")
);
--> statement-breakpoint
CREATE TABLE "count_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"supplier_id" uuid NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"by_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stock_levels" (
	"supplier_id" uuid NOT NULL,
	"outlet_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"counted_at" timestamp (3) with time zone NOT NULL,
	"coverage_days" double precision,
	"qty" integer NOT NULL,
	CONSTRAINT "stock_levels_supplier_id_outlet_id_product_id_pk" PRIMARY KEY("supplier_id","outlet_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "stock_lines" (
	"report_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"supplier_id" uuid NOT NULL,
	"outlet_id" uuid NOT NULL,
	"counted_at" timestamp (3) with time zone NOT NULL,
	"arrival" bigint NOT NULL,
	"counted_on" date NOT NULL,
	"qty" integer NOT NULL,
	CONSTRAINT "stock_lines_report_id_product_id_pk" PRIMARY KEY("report_id","product_id"),
	CONSTRAINT "stock_lines_qty" CHECK ("stock_lines"."qty" >= 0)
);
--> statement-breakpoint
CREATE TABLE "stock_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"arrival" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "stock_reports_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"supplier_id" uuid NOT NULL,
	"outlet_id" uuid NOT NULL,
	"program_id" uuid,
	"counted_at" timestamp (3) with time zone NOT NULL,
	"counted_on" date NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"line_count" integer NOT NULL,
	"display_status" text DEFAULT 'unreviewed' NOT NULL,
	"by_name" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"photo_urls" text[] DEFAULT '{}' NOT NULL,
	"photo_digests" text[] DEFAULT '{}' NOT NULL,
	"repeated_photos" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"verdicts" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "stock_reports_status" CHECK ("stock_reports"."display_status" in ('unreviewed', 'compliant', 'non_compliant')),
	CONSTRAINT "stock_reports_display" CHECK ("stock_reports"."program_id" is null or "stock_reports"."photo_urls" <> '{}')
);
--> statement-breakpoint
CREATE TABLE "stock_settings" (
	"supplier_id" uuid PRIMARY KEY NOT NULL,
	"count_interval_days" integer NOT NULL,
	"cover_days" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "survey_responses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"supplier_id" uuid NOT NULL,
	"survey_id" uuid NOT NULL,
	"outlet_id" uuid NOT NULL,
	"answers" jsonb NOT NULL,
	"photo_urls" text[] NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "survey_responses_once" UNIQUE("outlet_id","survey_id")
);
--> statement-breakpoint
CREATE TABLE "surveys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"supplier_id" uuid NOT NULL,
	"title" text NOT NULL,
	"status" text NOT NULL,
	"questions" jsonb NOT NULL,
	"closes_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "surveys_status" CHECK ("surveys"."status" in ('draft', 'published', 'closed'))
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
CREATE TABLE "webhook_deliveries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"supplier_id" uuid NOT NULL,
	"webhook_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"type" text NOT NULL,
	"body" text NOT NULL,
	"status" text NOT NULL,
	"attempts" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"next_attempt_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "webhook_deliveries_status" CHECK ("webhook_deliveries"."status" in ('pending', 'delivered', 'failed'))
);
--> statement-breakpoint
CREATE TABLE "webhooks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"supplier_id" uuid NOT NULL,
	"api_key_id" uuid,
	"url" text NOT NULL,
	"event_types" text[] NOT NULL,
	"paused" boolean DEFAULT false NOT NULL,
	"failing" boolean DEFAULT false NOT NULL,
	"secret" text NOT NULL,
	"old_secrets" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"position" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_outlet_id_organizations_id_fk" FOREIGN KEY ("outlet_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "issues" ADD CONSTRAINT "issues_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_issue_id_issues_id_fk" FOREIGN KEY ("issue_id") REFERENCES "public"."issues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_issue_id_issues_id_fk" FOREIGN KEY ("issue_id") REFERENCES "public"."issues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_outlet_id_organizations_id_fk" FOREIGN KEY ("outlet_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_outlet_id_organizations_id_fk" FOREIGN KEY ("outlet_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programs" ADD CONSTRAINT "programs_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_outlet_id_organizations_id_fk" FOREIGN KEY ("outlet_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seen_news" ADD CONSTRAINT "seen_news_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "asked_outlets" ADD CONSTRAINT "asked_outlets_request_id_count_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."count_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_requests" ADD CONSTRAINT "count_requests_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_lines" ADD CONSTRAINT "stock_lines_report_id_stock_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."stock_reports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_reports" ADD CONSTRAINT "stock_reports_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_reports" ADD CONSTRAINT "stock_reports_outlet_id_organizations_id_fk" FOREIGN KEY ("outlet_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_reports" ADD CONSTRAINT "stock_reports_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_settings" ADD CONSTRAINT "stock_settings_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_responses" ADD CONSTRAINT "survey_responses_survey_id_surveys_id_fk" FOREIGN KEY ("survey_id") REFERENCES "public"."surveys"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_responses" ADD CONSTRAINT "survey_responses_outlet_id_organizations_id_fk" FOREIGN KEY ("outlet_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "surveys" ADD CONSTRAINT "surveys_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_shares" ADD CONSTRAINT "upload_shares_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhook_deliveries" ADD CONSTRAINT "webhook_deliveries_webhook_id_webhooks_id_fk" FOREIGN KEY ("webhook_id") REFERENCES "public"."webhooks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhooks" ADD CONSTRAINT "webhooks_supplier_id_organizations_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhooks" ADD CONSTRAINT "webhooks_api_key_id_api_keys_id_fk" FOREIGN KEY ("api_key_id") REFERENCES "public"."api_keys"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "api_keys_by_supplier" ON "api_keys" USING btree ("supplier_id","created_at","id");--> statement-breakpoint
CREATE INDEX "changes_unnumbered" ON "changes" USING btree ("id") WHERE "changes"."position" is null;--> statement-breakpoint
CREATE INDEX "changes_by_kind" ON "changes" USING btree ("supplier_id","kind","position") WHERE "changes"."position" is not null;--> statement-breakpoint
CREATE INDEX "changes_by_record" ON "changes" USING btree ("record_id") WHERE "changes"."position" is not null;--> statement-breakpoint
CREATE INDEX "changes_by_actor" ON "changes" USING btree ((case when "by_org_id" <> "supplier_id" then "by_org_id" else "by_user" end),"position") WHERE "changes"."position" is not null;--> statement-breakpoint
CREATE INDEX "changes_by_supplier" ON "changes" USING btree ("supplier_id","position") WHERE "changes"."position" is not null;--> statement-breakpoint
CREATE INDEX "changes_news_for_supplier" ON "changes" USING btree ("supplier_id","kind","position") WHERE "changes"."position" is not null and "changes"."notice" is not null and "changes"."by_org_id" <> "changes"."supplier_id";--> statement-breakpoint
CREATE INDEX "changes_news_for_outlet" ON "changes" USING btree ("outlet_id","kind","position") WHERE "changes"."position" is not null and "changes"."notice" is not null and "changes"."by_org_id" <> "changes"."outlet_id";--> statement-breakpoint
CREATE UNIQUE INDEX "changes_position" ON "changes" USING btree ("position") WHERE "changes"."position" is not null;--> statement-breakpoint
CREATE INDEX "deliveries_by_supplier" ON "deliveries" USING btree ("supplier_id","delivered_at","id");--> statement-breakpoint
CREATE INDEX "deliveries_by_link" ON "deliveries" USING btree ("link_id","delivered_at","id");--> statement-breakpoint
CREATE INDEX "issues_by_supplier" ON "issues" USING btree ("supplier_id","created_at","id");--> statement-breakpoint
CREATE INDEX "issues_by_activity" ON "issues" USING btree ("supplier_id","active_at","id");--> statement-breakpoint
CREATE INDEX "issues_by_outlet" ON "issues" USING btree ("outlet_id","active_at","id");--> statement-breakpoint
CREATE INDEX "issues_by_outlet_and_age" ON "issues" USING btree ("outlet_id","created_at","id");--> statement-breakpoint
CREATE INDEX "issues_by_status" ON "issues" USING btree ("supplier_id","status","active_at","id");--> statement-breakpoint
CREATE INDEX "issues_by_outlet_and_status" ON "issues" USING btree ("outlet_id","status","active_at","id");--> statement-breakpoint
CREATE INDEX "issues_by_order" ON "issues" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "ledger_by_supplier" ON "ledger_entries" USING btree ("supplier_id","posted_on","serial");--> statement-breakpoint
CREATE INDEX "ledger_by_link" ON "ledger_entries" USING btree ("link_id","posted_on","serial");--> statement-breakpoint
CREATE INDEX "ledger_by_named_invoice" ON "ledger_entries" USING btree ("link_id","invoice_ref") WHERE "ledger_entries"."invoice_ref" is not null;--> statement-breakpoint
CREATE INDEX "ledger_by_ref" ON "ledger_entries" USING btree ("link_id","ref");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_external_id" ON "ledger_entries" USING btree ("supplier_id","external_id") WHERE "ledger_entries"."external_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_reversed_once" ON "ledger_entries" USING btree ("reverses_id") WHERE "ledger_entries"."reverses_id" is not null;--> statement-breakpoint
CREATE INDEX "ledger_standings_open" ON "ledger_standings" USING btree ("link_id","due_date","remaining") WHERE "ledger_standings"."remaining" <> 0;--> statement-breakpoint
CREATE INDEX "links_by_supplier" ON "links" USING btree ("supplier_id","created_at","id");--> statement-breakpoint
CREATE INDEX "links_by_status" ON "links" USING btree ("supplier_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "links_by_name" ON "links" USING btree ("supplier_id","search_text","id");--> statement-breakpoint
CREATE INDEX "links_search" ON "links" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "invites_by_org" ON "invites" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "members_by_org" ON "members" USING btree ("org_id","created_at","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_external_id" ON "orders" USING btree ("supplier_id","external_id") WHERE "orders"."external_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("supplier_id","status","number");--> statement-breakpoint
CREATE INDEX "orders_by_date" ON "orders" USING btree ("supplier_id","order_date","number");--> statement-breakpoint
CREATE INDEX "orders_by_outlet" ON "orders" USING btree ("outlet_id","created_at","number","status");--> statement-breakpoint
CREATE INDEX "organizations_by_name" ON "organizations" USING btree ("search_text","id");--> statement-breakpoint
CREATE INDEX "organizations_search" ON "organizations" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "posts_by_supplier" ON "posts" USING btree ("supplier_id","published_at","id");--> statement-breakpoint
CREATE INDEX "posts_by_time" ON "posts" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "products_by_id" ON "products" USING btree ("supplier_id","id");--> statement-breakpoint
CREATE INDEX "products_by_name" ON "products" USING btree ("supplier_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "products_archived" ON "products" USING btree ("supplier_id","sort_name","id") WHERE "products"."archived";--> statement-breakpoint
CREATE INDEX "products_by_category" ON "products" USING btree ("category_id","sort_name","id");--> statement-breakpoint
CREATE INDEX "products_search" ON "products" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "programs_by_supplier" ON "programs" USING btree ("supplier_id","created_at","id");--> statement-breakpoint
CREATE INDEX "registrations_by_program" ON "registrations" USING btree ("program_id","created_at","id");--> statement-breakpoint
CREATE INDEX "registrations_by_supplier" ON "registrations" USING btree ("supplier_id","created_at","id");--> statement-breakpoint
CREATE INDEX "registrations_by_status" ON "registrations" USING btree ("supplier_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "sell_in_by_receiver" ON "sell_in" USING btree ("receiver_id","supplier_id","delivered_on","product_id");--> statement-breakpoint
CREATE INDEX "sell_in_by_product" ON "sell_in" USING btree ("product_id","delivered_on","receiver_id","qty") WHERE qty <> 0;--> statement-breakpoint
CREATE INDEX "sell_in_by_shelf" ON "sell_in" USING btree ("receiver_id","product_id","delivered_at","delivered_on","qty");--> statement-breakpoint
CREATE INDEX "asked_outlets_by_pair" ON "asked_outlets" USING btree ("outlet_id","supplier_id","asked_at");--> statement-breakpoint
CREATE INDEX "count_requests_by_supplier" ON "count_requests" USING btree ("supplier_id","created_at","id");--> statement-breakpoint
CREATE INDEX "stock_lines_history" ON "stock_lines" USING btree ("product_id","outlet_id","counted_on","counted_at","arrival","qty","report_id");--> statement-breakpoint
CREATE INDEX "stock_reports_by_supplier" ON "stock_reports" USING btree ("supplier_id","counted_at","arrival");--> statement-breakpoint
CREATE INDEX "stock_reports_by_pair" ON "stock_reports" USING btree ("outlet_id","supplier_id","counted_at","arrival");--> statement-breakpoint
CREATE INDEX "stock_reports_by_outlet" ON "stock_reports" USING btree ("outlet_id","counted_at","arrival");--> statement-breakpoint
CREATE INDEX "stock_reports_by_program" ON "stock_reports" USING btree ("program_id","outlet_id","counted_at","arrival") WHERE "stock_reports"."program_id" is not null;--> statement-breakpoint
CREATE INDEX "stock_reports_waiting" ON "stock_reports" USING btree ("supplier_id","arrival") WHERE "stock_reports"."display_status" = 'unreviewed' and "stock_reports"."photo_urls" <> '{}';--> statement-breakpoint
CREATE INDEX "stock_reports_by_verdict" ON "stock_reports" USING btree ("supplier_id","display_status","counted_at","arrival") WHERE "stock_reports"."photo_urls" <> '{}';--> statement-breakpoint
CREATE INDEX "stock_reports_by_submission" ON "stock_reports" USING btree ("supplier_id","submitted_at");--> statement-breakpoint
CREATE INDEX "stock_reports_by_photo" ON "stock_reports" USING gin ("photo_digests");--> statement-breakpoint
CREATE INDEX "survey_responses_by_survey" ON "survey_responses" USING btree ("survey_id","submitted_at","id");--> statement-breakpoint
CREATE INDEX "survey_responses_by_supplier" ON "survey_responses" USING btree ("supplier_id","submitted_at","id");--> statement-breakpoint
CREATE INDEX "surveys_by_supplier" ON "surveys" USING btree ("supplier_id","created_at","id");--> statement-breakpoint
CREATE INDEX "throttles_by_reset" ON "throttles" USING btree ("resets_at");--> statement-breakpoint
CREATE INDEX "webhook_deliveries_log" ON "webhook_deliveries" USING btree ("webhook_id","created_at","id");--> statement-breakpoint
CREATE INDEX "webhook_deliveries_undelivered" ON "webhook_deliveries" USING btree ("webhook_id","status","created_at","id") WHERE "webhook_deliveries"."status" <> 'delivered';--> statement-breakpoint
CREATE INDEX "webhook_deliveries_due" ON "webhook_deliveries" USING btree ("webhook_id","next_attempt_at","id") WHERE "webhook_deliveries"."next_attempt_at" is not null;--> statement-breakpoint
CREATE INDEX "webhooks_by_supplier" ON "webhooks" USING btree ("supplier_id","created_at","id");