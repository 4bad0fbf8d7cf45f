CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider_id" uuid,
	"details" jsonb NOT NULL,
	"reporter_id" uuid,
	"status" text DEFAULT 'pending' NOT NULL,
	"reported_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reports_kind" CHECK (coalesce("reports"."details" ->> 'kind', '') = any(array['hours', 'phone', 'closed', 'missing']::text[])),
	CONSTRAINT "reports_status" CHECK ("reports"."status" = any(array['pending', 'accepted', 'rejected']::text[])),
	CONSTRAINT "reports_name_a_place" CHECK ("reports"."provider_id" is not null or "reports"."details" ->> 'kind' = 'missing')
);
--> statement-breakpoint
CREATE TABLE "gift_claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"gift_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"ordinal" integer NOT NULL,
	"pet_id" uuid,
	"code" text NOT NULL,
	"idempotency_key" text,
	"claimed_at" timestamp (3) with time zone NOT NULL,
	"redeemed_at" timestamp (3) with time zone,
	"redeemed_provider_id" uuid,
	"confirmed_by_hand" boolean DEFAULT false NOT NULL,
	CONSTRAINT "gift_claims_code_unique" UNIQUE("code"),
	CONSTRAINT "gift_claims_ordinal" UNIQUE("gift_id","user_id","ordinal"),
	CONSTRAINT "gift_claims_idempotency_key" UNIQUE("user_id","idempotency_key"),
	CONSTRAINT "gift_claims_code" CHECK ("gift_claims"."code" ~ '^[23456789ABCDEFGHJKLMNPQRSTUVWXYZ]{8}$'),
	CONSTRAINT "gift_claims_redemption" CHECK ("gift_claims"."redeemed_at" is not null or ("gift_claims"."redeemed_provider_id" is null and not "gift_claims"."confirmed_by_hand"))
);
--> statement-breakpoint
CREATE TABLE "gift_providers" (
	"gift_id" uuid NOT NULL,
	"provider_id" uuid NOT NULL,
	CONSTRAINT "gift_providers_gift_id_provider_id_pk" PRIMARY KEY("gift_id","provider_id")
);
--> statement-breakpoint
CREATE TABLE "gifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ref" text DEFAULT gen_random_uuid()::text NOT NULL,
	"title_th" text DEFAULT '' NOT NULL,
	"title_en" text DEFAULT '' NOT NULL,
	"terms_th" text DEFAULT '' NOT NULL,
	"terms_en" text DEFAULT '' NOT NULL,
	"species" text[] DEFAULT '{}' NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"per_user_limit" integer DEFAULT 1 NOT NULL,
	"total_stock" integer,
	"claimed_count" integer DEFAULT 0 NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "gifts_ref_unique" UNIQUE("ref"),
	CONSTRAINT "gifts_have_a_title" CHECK (btrim("gifts"."title_th" || "gifts"."title_en") <> ''),
	CONSTRAINT "gifts_text_lengths" CHECK (greatest(char_length("gifts"."title_th"), char_length("gifts"."title_en")) <= 120 and greatest(char_length("gifts"."terms_th"), char_length("gifts"."terms_en")) <= 4000),
	CONSTRAINT "gifts_species" CHECK ("gifts"."species" <@ array['dog', 'cat', 'other']::text[]),
	CONSTRAINT "gifts_window" CHECK ("gifts"."start_at" < "gifts"."end_at" and isfinite("gifts"."start_at") and isfinite("gifts"."end_at")),
	CONSTRAINT "gifts_per_user_limit" CHECK ("gifts"."per_user_limit" between 1 and 99),
	CONSTRAINT "gifts_within_stock" CHECK ("gifts"."claimed_count" between 0 and "gifts"."total_stock")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "device_tokens_sessionId_unique" UNIQUE("session_id"),
	CONSTRAINT "device_tokens_token_unique" UNIQUE("token"),
	CONSTRAINT "device_tokens_platform" CHECK ("device_tokens"."platform" = any(array['ios', 'android']::text[])),
	CONSTRAINT "device_tokens_length" CHECK (char_length("device_tokens"."token") between 1 and 512)
);
--> statement-breakpoint
CREATE TABLE "message_reads" (
	"user_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	CONSTRAINT "message_reads_user_id_message_id_pk" PRIMARY KEY("user_id","message_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ref" text DEFAULT gen_random_uuid()::text NOT NULL,
	"kind" text NOT NULL,
	"title_th" text DEFAULT '' NOT NULL,
	"title_en" text DEFAULT '' NOT NULL,
	"body_th" text DEFAULT '' NOT NULL,
	"body_en" text DEFAULT '' NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "messages_ref_unique" UNIQUE("ref"),
	CONSTRAINT "messages_kind" CHECK ("messages"."kind" = any(array['news', 'product', 'event']::text[])),
	CONSTRAINT "messages_have_text" CHECK (btrim("messages"."title_th" || "messages"."title_en") <> '' and btrim("messages"."body_th" || "messages"."body_en") <> ''),
	CONSTRAINT "messages_text_lengths" CHECK (greatest(char_length("messages"."title_th"), char_length("messages"."title_en")) <= 120 and greatest(char_length("messages"."body_th"), char_length("messages"."body_en")) <= 10000),
	CONSTRAINT "messages_published_at" CHECK (isfinite("messages"."published_at"))
);
--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_claims" ADD CONSTRAINT "gift_claims_gift_id_gifts_id_fk" FOREIGN KEY ("gift_id") REFERENCES "public"."gifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_claims" ADD CONSTRAINT "gift_claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_claims" ADD CONSTRAINT "gift_claims_redeemed_provider_id_providers_id_fk" FOREIGN KEY ("redeemed_provider_id") REFERENCES "public"."providers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_providers" ADD CONSTRAINT "gift_providers_gift_id_gifts_id_fk" FOREIGN KEY ("gift_id") REFERENCES "public"."gifts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_providers" ADD CONSTRAINT "gift_providers_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reads" ADD CONSTRAINT "message_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_reads" ADD CONSTRAINT "message_reads_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_status_reported_at_index" ON "reports" USING btree ("status","reported_at");--> statement-breakpoint
CREATE INDEX "reports_provider_id_index" ON "reports" USING btree ("provider_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "gift_claims_redeemed_provider_id_index" ON "gift_claims" USING btree ("redeemed_provider_id");--> statement-breakpoint
CREATE INDEX "gift_providers_provider_id_index" ON "gift_providers" USING btree ("provider_id");--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "message_reads_message_id_index" ON "message_reads" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "messages_published_at_id_index" ON "messages" USING btree ("published_at","id");