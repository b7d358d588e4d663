CREATE TABLE `attachmentRemovals` (
	`id` text PRIMARY KEY NOT NULL,
	`isPending` integer NOT NULL
);
