CREATE TABLE "care_items" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"version" bigint NOT NULL,
	"pet_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"title_en" text NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"repeat_unit" text NOT NULL,
	"repeat_every" integer NOT NULL,
	"remind_offset_min" integer NOT NULL,
	"provider_id" uuid,
	"source" text NOT NULL,
	"template_step_id" text,
	"series_id" uuid NOT NULL,
	"occurrence" integer NOT NULL,
	"first_due_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"status" text NOT NULL,
	"done_at" timestamp with time zone,
	"done_notes" text NOT NULL,
	"closed_at" timestamp with time zone,
	"status_stamp" bigint NOT NULL,
	CONSTRAINT "care_items_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "care_items_choices" CHECK ("care_items"."type" = any(array['vaccine', 'deworming', 'flea_tick', 'grooming', 'checkup', 'other']::text[]) and "care_items"."repeat_unit" = any(array['none', 'day', 'week', 'month', 'year']::text[]) and "care_items"."status" = any(array['open', 'done', 'skipped', 'withdrawn']::text[]) and "care_items"."remind_offset_min" in (0, 60, 1440, 4320, 10080)),
	CONSTRAINT "care_items_repeat" CHECK ("care_items"."repeat_every" between 1 and 99 and "care_items"."occurrence" >= 0),
	CONSTRAINT "care_items_done" CHECK (("care_items"."status" = 'done') = ("care_items"."done_at" is not null)),
	CONSTRAINT "care_items_source" CHECK ("care_items"."source" = case when "care_items"."template_step_id" is null then 'user' else 'template' end),
	CONSTRAINT "care_items_text_lengths" CHECK (char_length("care_items"."title") between 1 and 60 and char_length("care_items"."title_en") between 0 and 60 and char_length("care_items"."done_notes") between 0 and 500)
);
--> statement-breakpoint
CREATE TABLE "pet_photos" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pet_photos_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "pets" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"version" bigint NOT NULL,
	"name" text NOT NULL,
	"species" text NOT NULL,
	"breed" text NOT NULL,
	"sex" text NOT NULL,
	"birth_date" date NOT NULL,
	"birth_estimated" boolean NOT NULL,
	"photo_id" uuid,
	"weight_kg" double precision,
	"notes" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "pets_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "pets_choices" CHECK ("pets"."species" = any(array['dog', 'cat', 'other']::text[]) and "pets"."sex" = any(array['m', 'f', 'unknown']::text[])),
	CONSTRAINT "pets_weight" CHECK ("pets"."weight_kg" between 0.1 and 150),
	CONSTRAINT "pets_text_lengths" CHECK (char_length("pets"."name") between 1 and 30 and char_length("pets"."breed") between 0 and 40 and char_length("pets"."notes") between 0 and 500)
);
--> statement-breakpoint
CREATE TABLE "template_steps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"species" text NOT NULL,
	"step_id" text NOT NULL,
	"type" text NOT NULL,
	"title_th" text NOT NULL,
	"title_en" text NOT NULL,
	"age_weeks" integer NOT NULL,
	"repeat_months" integer,
	"revision" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "template_steps_step" UNIQUE("species","step_id"),
	CONSTRAINT "template_steps_choices" CHECK ("template_steps"."species" = any(array['dog', 'cat']::text[]) and "template_steps"."type" = any(array['vaccine', 'deworming', 'flea_tick', 'grooming', 'checkup', 'other']::text[])),
	CONSTRAINT "template_steps_timing" CHECK ("template_steps"."age_weeks" between 0 and 1560 and "template_steps"."repeat_months" between 1 and 99),
	CONSTRAINT "template_steps_text" CHECK ("template_steps"."step_id" ~ '^[a-z0-9][a-z0-9_-]*$' and char_length("template_steps"."step_id") between 1 and 40 and char_length("template_steps"."title_th") between 1 and 60 and char_length("template_steps"."title_en") between 1 and 60)
);
--> statement-breakpoint
CREATE TABLE "weight_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"version" bigint NOT NULL,
	"pet_id" uuid NOT NULL,
	"date" date NOT NULL,
	"kg" double precision NOT NULL,
	CONSTRAINT "weight_entries_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "weight_entries_kg" CHECK ("weight_entries"."kg" between 0.1 and 150)
);
--> statement-breakpoint
ALTER TABLE "homes" ADD COLUMN "name_stamp" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "homes" ADD COLUMN "name_version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "homes" ADD COLUMN "last_version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "homes" ADD COLUMN "sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "homes" ADD COLUMN "record_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "care_items" ADD CONSTRAINT "care_items_user_id_homes_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."homes"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_items" ADD CONSTRAINT "care_items_user_id_pet_id_pets_user_id_id_fk" FOREIGN KEY ("user_id","pet_id") REFERENCES "public"."pets"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pet_photos" ADD CONSTRAINT "pet_photos_user_id_homes_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."homes"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pets" ADD CONSTRAINT "pets_user_id_homes_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."homes"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weight_entries" ADD CONSTRAINT "weight_entries_user_id_homes_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."homes"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weight_entries" ADD CONSTRAINT "weight_entries_user_id_pet_id_pets_user_id_id_fk" FOREIGN KEY ("user_id","pet_id") REFERENCES "public"."pets"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "care_items_by_version" ON "care_items" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "care_items_by_pet" ON "care_items" USING btree ("user_id","pet_id");--> statement-breakpoint
CREATE INDEX "pets_by_version" ON "pets" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "weight_entries_by_version" ON "weight_entries" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "weight_entries_by_pet" ON "weight_entries" USING btree ("user_id","pet_id");