CREATE TABLE "provider_changes" (
	"provider_id" uuid PRIMARY KEY NOT NULL,
	"changed_in" "xid8" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "providers" DROP CONSTRAINT "providers_categories";--> statement-breakpoint
CREATE INDEX "provider_changes_changed_in_index" ON "provider_changes" USING btree ("changed_in");--> statement-breakpoint
ALTER TABLE "providers" ADD CONSTRAINT "providers_checked_on" CHECK ("providers"."checked_on" between '0001-01-01' and '9999-12-31');--> statement-breakpoint
ALTER TABLE "providers" ADD CONSTRAINT "providers_categories" CHECK (cardinality("providers"."categories") between 1 and 12 and array_ndims("providers"."categories") = 1 and "providers"."categories" <@ array['hospital', 'specialist', 'h24', 'emergency', 'blood', 'grooming', 'boarding', 'shop', 'pool', 'cafe', 'restaurant', 'mall']::text[]);