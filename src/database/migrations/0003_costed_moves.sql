CREATE TABLE `costedMoves` (
	`itemId` text NOT NULL,
	`sortKey` text NOT NULL,
	`qtyMilli` integer NOT NULL,
	`costMicro` integer NOT NULL,
	`runningQtyMilli` integer NOT NULL,
	`avgCostMicro` integer NOT NULL,
	PRIMARY KEY(`itemId`, `sortKey`)
) WITHOUT ROWID;
--> statement-breakpoint
INSERT INTO `costedMoves`
SELECT `itemId`, `sortKey`, `qtyMilli`, `costMicro`, `runningQtyMilli`, `avgCostMicro`
FROM `stockMoves` WHERE `costMicro` is not null;
--> statement-breakpoint
DROP INDEX `costedStockMoves`;--> statement-breakpoint
ALTER TABLE `stockMoves` DROP COLUMN `runningQtyMilli`;--> statement-breakpoint
ALTER TABLE `stockMoves` DROP COLUMN `avgCostMicro`;