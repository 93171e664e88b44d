DROP INDEX "users_email";--> statement-breakpoint
DROP INDEX "users_nickname";--> statement-breakpoint
CREATE UNIQUE INDEX "users_email" ON "users" USING btree ("email") WHERE "users"."email" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "users_nickname" ON "users" USING btree ("nickname_key") WHERE "users"."nickname_key" is not null;