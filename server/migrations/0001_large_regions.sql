CREATE TABLE "region_notices" (
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"wording" jsonb NOT NULL,
	"link" text NOT NULL,
	"actor_id" uuid,
	"once" text,
	"about" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"region_id" text NOT NULL,
	"delivered_through" uuid NOT NULL,
	CONSTRAINT "region_notices_id_pk" PRIMARY KEY("id")
);
--> statement-breakpoint
DROP INDEX "guides_by_region";--> statement-breakpoint
DROP INDEX "listings_search";--> statement-breakpoint
DROP INDEX "meetups_search";--> statement-breakpoint
DROP INDEX "users_by_current_region";--> statement-breakpoint
DROP INDEX "questions_search";--> statement-breakpoint
ALTER TABLE "guides" ADD COLUMN "helpful_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "guides" SET "helpful_count" = (SELECT count(*) FROM "helpful_answers" WHERE "helpful_answers"."user_id" = "guides"."user_id");--> statement-breakpoint
CREATE INDEX "blocks_latest" ON "blocks" USING btree ("blocker_id","created_at","blocked_id");--> statement-breakpoint
CREATE INDEX "guides_most_helpful" ON "guides" USING btree ("region_id","helpful_count","user_id");--> statement-breakpoint
CREATE INDEX "guides_longest_unasked" ON "guides" USING btree ("region_id",("notified_at"[1]) nulls first);--> statement-breakpoint
CREATE INDEX "listings_search" ON "listings" USING gin (("search_pairs" || "region_id")) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "meetups_search" ON "meetups" USING gin (("search_pairs" || "region_id")) WITH (fastupdate=false) WHERE "meetups"."phase" = 'active';--> statement-breakpoint
CREATE INDEX "users_by_current_region" ON "users" USING btree ("current_region_id","id");--> statement-breakpoint
CREATE INDEX "questions_search" ON "questions" USING gin (("search_pairs" || "region_id")) WITH (fastupdate=false);--> statement-breakpoint
-- Notices that were still on their way go straight to the inboxes, which filter out blocked and banned actors.
INSERT INTO "notifications" ("user_id", "id", "kind", "wording", "link", "actor_id", "once", "about", "created_at")
SELECT "users"."id", batch."id", "kind", "wording", "link", "actor_id", "once", "about", batch."created_at"
FROM "notification_batches" batch JOIN "users" ON "users"."id" = ANY("user_ids")
WHERE "account_state" <> 'deleted' AND "users"."id" IS DISTINCT FROM "actor_id"
	AND NOT EXISTS (SELECT FROM "muted_notification_kinds" muted WHERE muted."user_id" = "users"."id" AND muted."kind" = batch."kind")
ON CONFLICT DO NOTHING;--> statement-breakpoint
DROP TABLE "notification_batches" CASCADE;--> statement-breakpoint
CREATE OR REPLACE FUNCTION "refuse_change"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;--> statement-breakpoint
CREATE TRIGGER "moderation_log_append_only" BEFORE UPDATE OR DELETE ON "moderation_log" FOR EACH ROW EXECUTE FUNCTION "refuse_change"();
--> statement-breakpoint
DROP INDEX "meetups_by_host";--> statement-breakpoint
CREATE INDEX "cases_waiting_by_type" ON "cases" USING btree ("target_type","rank","id") WHERE "cases"."state" in ('open', 'appealed');--> statement-breakpoint
CREATE INDEX "cases_waiting_by_reason" ON "cases" USING btree ("reason","rank","id") WHERE "cases"."state" in ('open', 'appealed');--> statement-breakpoint
CREATE INDEX "cases_appealed" ON "cases" USING btree ("rank","id") WHERE "cases"."state" = 'appealed';--> statement-breakpoint
CREATE INDEX "meetups_by_host" ON "meetups" USING btree ("host_id","start_at","id");