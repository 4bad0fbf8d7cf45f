CREATE TABLE "duplicate_pairs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"first_id" uuid NOT NULL,
	"second_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"kept_both" boolean DEFAULT false NOT NULL,
	CONSTRAINT "duplicate_pairs_firstId_secondId_unique" UNIQUE("first_id","second_id"),
	CONSTRAINT "duplicate_pairs_in_order" CHECK ("duplicate_pairs"."first_id" < "duplicate_pairs"."second_id")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"ref" text NOT NULL,
	"origin" text NOT NULL,
	"provider_id" uuid NOT NULL,
	"facts" jsonb NOT NULL,
	"turn" integer NOT NULL,
	CONSTRAINT "listings_ref_origin_pk" PRIMARY KEY("ref","origin")
);
--> statement-breakpoint
ALTER TABLE "duplicate_pairs" ADD CONSTRAINT "duplicate_pairs_first_id_providers_id_fk" FOREIGN KEY ("first_id") REFERENCES "public"."providers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duplicate_pairs" ADD CONSTRAINT "duplicate_pairs_second_id_providers_id_fk" FOREIGN KEY ("second_id") REFERENCES "public"."providers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "duplicate_pairs_second_id_index" ON "duplicate_pairs" USING btree ("second_id");--> statement-breakpoint
CREATE INDEX "listings_provider_id_index" ON "listings" USING btree ("provider_id");