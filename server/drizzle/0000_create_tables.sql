CREATE TABLE `charts` (
	`owner_id` text NOT NULL,
	`id` text NOT NULL,
	`version` integer NOT NULL,
	`write_id` text NOT NULL,
	`change_number` integer NOT NULL,
	`byte_count` integer NOT NULL,
	`document` text NOT NULL,
	PRIMARY KEY(`owner_id`, `id`),
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `charts_change_index` ON `charts` (`owner_id`,`change_number`,`byte_count`);--> statement-breakpoint
CREATE TABLE `session_tokens` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`user_id` text NOT NULL,
	`issued_at` integer NOT NULL,
	`is_used` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `session_tokens_session_index` ON `session_tokens` (`session_id`);--> statement-breakpoint
CREATE INDEX `session_tokens_user_index` ON `session_tokens` (`user_id`);--> statement-breakpoint
CREATE INDEX `session_tokens_issued_index` ON `session_tokens` (`issued_at`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`provider` text NOT NULL,
	`subject` text NOT NULL,
	`email` text NOT NULL,
	`epoch` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_identity_index` ON `users` (`provider`,`subject`);