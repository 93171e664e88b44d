DROP INDEX "meetups_weekly";--> statement-breakpoint
DROP INDEX "cases_one_open";--> statement-breakpoint
ALTER TABLE "meetups" ADD COLUMN "writer_id" uuid;--> statement-breakpoint
CREATE INDEX "meetups_weekly" ON "meetups" USING btree ("region_id",timezone('UTC', '1970-01-04'::date + "weekday" + make_time(left("local_time", 2)::int, right("local_time", 2)::int, 0)),"id") WHERE "meetups"."phase" = 'active' and "meetups"."weekday" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "cases_one_open" ON "cases" USING btree ("target_type","target_id","author_id") WHERE "cases"."state" = 'open';