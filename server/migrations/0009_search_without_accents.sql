-- Search now ignores accents and punctuation. This does to the stored search text what `foldForSearch` does to new text.
DO $migration$
DECLARE
  searched text;
BEGIN
  FOREACH searched IN ARRAY ARRAY['meetups', 'questions', 'listings'] LOOP
    EXECUTE format($update$
      WITH folded AS MATERIALIZED (
        SELECT id, replace(replace(replace(translate(
          normalize(regexp_replace(
            normalize(search_text, NFD),
            '[\u0300-\u036f!"&''()*,\-./:;<>?@[\\\]^`{|}~¡«·»¿\u119e\u2010-\u2027\u3001-\u3003\u3008-\u301f\u30fb]', '', 'g'), NFC),
          'øłđðı', 'olddi'), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe') AS text
        FROM %1$I)
      UPDATE %1$I item SET
        search_text = folded.text,
        search_pairs = ARRAY(
          SELECT DISTINCT pair.first || pair.second
          FROM unnest(string_to_array(folded.text, NULL), string_to_array(substr(folded.text, 2), NULL)) AS pair(first, second)
          WHERE pair.first <> chr(10) AND pair.second <> chr(10))
      FROM folded WHERE folded.id = item.id AND folded.text <> item.search_text
    $update$, searched);
  END LOOP;
END
$migration$;--> statement-breakpoint
-- A list of filtered words that was stored as one word never matched. It becomes the words that it lists.
WITH lists AS (DELETE FROM filter_words WHERE word ~ '[,;、]' AND NOT removed RETURNING word, kind)
INSERT INTO filter_words (word, kind)
SELECT trim(part), kind FROM lists, regexp_split_to_table(word, '[,;、]') part WHERE length(trim(part)) >= 2
ON CONFLICT (word) DO NOTHING;
