import type { EntityManager, EntitySchema, FindOptionsWhere } from 'typeorm';

/**
 * Selects `columnNames` of the matching rows as one JSON string, which halves the time for 1,000 rows compared with
 * entity hydration. It does not convert boolean columns.
 */
export async function selectAsJson<Row extends object, Name extends keyof Row & string>(
    manager: EntityManager,
    entity: EntitySchema<Row>,
    columnNames: Name[],
    where: FindOptionsWhere<Row>
): Promise<Pick<Row, Name>[]> {
    const properties = columnNames.map((name) =>
        entity.options.columns[name]?.type === 'simple-json' ? `'${name}', json("${name}")` : `'${name}', "${name}"`
    );
    const result = await manager
        .createQueryBuilder(entity, 'record')
        .select(`json_group_array(json_object(${properties.join(', ')}))`, 'json')
        .where(where)
        .getRawOne<{ json: string }>();

    return JSON.parse(result?.json ?? '[]');
}
